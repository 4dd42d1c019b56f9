import type { KeyValueStorage } from '@/services/device/DeviceServices';

export interface UserStorage extends KeyValueStorage {
  /** Drops every later write, so that work in flight cannot store data after a sign-out. */
  close: () => void;
}

/** Returns the parsed JSON values of the keys that start with `keyPrefix`. */
export async function loadPrefixedValues<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  return values.flatMap((json) => (json ? [JSON.parse(json) as Value] : []));
}

/** Returns the part of `storage` that belongs to one user. */
export function openUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const prefix = `users/${userId}/`;
  let isClosed = false;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => (isClosed ? Promise.resolve() : storage.setItem(prefix + key, value)),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    close: () => {
      isClosed = true;
    },
  };
}
