import { hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';

import type {
  DeviceServices,
  KeyValueStorage,
  Unsubscribe,
} from '@/services/device/DeviceServices';

import { createCacheSnapshot } from './cacheSnapshot';

export const cacheStorageKey = 'cache';

/** The server holds everything in the cache, so a snapshot of another version is ignored. */
const snapshotVersion = 1;
const saveDelayMs = 3000;

interface StoredCache {
  version: number;
  snapshot: DehydratedState;
}

export async function restoreCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  const json = await storage.getItem(cacheStorageKey);
  const storedCache = json ? (JSON.parse(json) as StoredCache) : undefined;
  if (storedCache?.version === snapshotVersion) {
    hydrate(queryClient, storedCache.snapshot);
  }
}

/** Saves shortly after a change, and at once when the app leaves the foreground. */
export function startCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  { clock, lifecycle, crashReporter }: DeviceServices,
): Unsubscribe {
  let cancelScheduledSave: Unsubscribe | undefined;

  function saveChanges(): void {
    if (!cancelScheduledSave) {
      return;
    }
    cancelScheduledSave();
    cancelScheduledSave = undefined;
    const storedCache: StoredCache = {
      version: snapshotVersion,
      snapshot: createCacheSnapshot(queryClient),
    };
    storage.setItem(cacheStorageKey, JSON.stringify(storedCache)).catch(crashReporter.recordError);
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      cancelScheduledSave ??= clock.startTimer(saveChanges, saveDelayMs);
    }
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe(saveChanges);

  return () => {
    unsubscribeFromCache();
    unsubscribeFromLifecycle();
    cancelScheduledSave?.();
  };
}
