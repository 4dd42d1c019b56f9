import type { TokenStorage } from '@/services/device/DeviceServices';

export function createFakeTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}
