import type { Session } from '../../src/services/api/generated';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { loadPersistedStore } from '../../src/services/session/loadPersistedStore';
import { saveSession } from '../../src/services/session/sessionStorage';
import { openUserStorage } from '../../src/services/session/userStorage';

/** Leaves a device as it is after a sign-in, with `workspaceId` as the open workspace. */
export async function storeSession(
  device: Pick<DeviceServices, 'storage' | 'tokenStorage'>,
  { session, workspaceId }: { session: Session; workspaceId?: string },
) {
  await saveSession(device, session);
  const storage = openUserStorage(device.storage, session.profile.id);
  const preferences = await loadPersistedStore(storage, 'preferences', {});
  preferences.setState({ workspaceId });
}
