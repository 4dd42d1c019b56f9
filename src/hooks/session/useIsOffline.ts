import { useStore } from 'zustand';

import { useUserServices } from './useUserServices';

export function useIsOffline(): boolean {
  return useStore(useUserServices().connection, ({ status }) => status === 'offline');
}
