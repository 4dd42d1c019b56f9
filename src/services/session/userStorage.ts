import type { KeyValueStorage } from '@/services/device/DeviceServices';

export interface UserStorage extends KeyValueStorage {
  /** Drops every later write, so that work in flight cannot store data after a sign-out. */
  close: () => void;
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
