import { Platform } from 'react-native';

import type { BatonApi } from '@/services/api/generated';
import type { DeviceServices, KeyValueStorage } from '@/services/device/DeviceServices';

const installationIdKey = 'installationId';

/** Registers the installation's id as its push token. A sign-out erases it with `storage`. */
export async function registerInstallation(
  api: BatonApi,
  storage: KeyValueStorage,
  createUuid: DeviceServices['createUuid'],
): Promise<void> {
  const token = (await storage.getItem(installationIdKey)) ?? createUuid();
  await storage.setItem(installationIdKey, token);
  await api.registerPushToken({
    query: { clientId: createUuid() },
    body: { token, platform: Platform.OS },
  });
}
