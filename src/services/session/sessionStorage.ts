import type { Profile, Session } from '@/services/api/generated';
import type { DeviceServices } from '@/services/device/DeviceServices';

type SessionDevice = Pick<DeviceServices, 'storage' | 'tokenStorage'>;

const profileKey = 'session/profile';

/** iOS keeps the token after the app is uninstalled, so a token alone is not a session. */
export async function loadSession(device: SessionDevice): Promise<Session | undefined> {
  const [token, profileJson] = await Promise.all([
    device.tokenStorage.getToken(),
    device.storage.getItem(profileKey),
  ]);
  return token && profileJson ? { token, profile: JSON.parse(profileJson) as Profile } : undefined;
}

export async function saveSession(device: SessionDevice, session: Session): Promise<void> {
  await device.tokenStorage.setToken(session.token);
  await device.storage.setItem(profileKey, JSON.stringify(session.profile));
}

export async function deleteSession(device: SessionDevice): Promise<void> {
  await device.storage.removeItem(profileKey);
  await device.tokenStorage.deleteToken();
}
