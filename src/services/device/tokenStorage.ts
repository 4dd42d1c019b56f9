import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './DeviceServices';

const tokenKey = 'sessionToken';

// iOS can launch the app while the phone is locked, and a backup must not carry the session.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(tokenKey, options),
  setToken: (token) => SecureStore.setItemAsync(tokenKey, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(tokenKey, options),
};
