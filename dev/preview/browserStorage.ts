import type { KeyValueStorage, TokenStorage } from '@/services/device/DeviceServices';

import { sessionStorageKeys } from './sessionStorageKeys';

/** `sessionStorage` survives a reload and is separate per tab, so each tab is its own phone. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export const browserTokenStorage: TokenStorage = {
  getToken: () => browserStorage.getItem(sessionStorageKeys.sessionToken),
  setToken: (token) => browserStorage.setItem(sessionStorageKeys.sessionToken, token),
  deleteToken: () => browserStorage.removeItem(sessionStorageKeys.sessionToken),
};
