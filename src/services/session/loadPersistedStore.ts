import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/device/DeviceServices';

/** Returns a store that holds what was saved under `name`, and saves every change. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
