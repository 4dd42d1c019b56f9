import type { KeyValueStorage } from '@/services/device/DeviceServices';
import { loadPrefixedValues } from '@/services/session/userStorage';

import type { OutboxEntry } from './commands';

/** Each entry has its own key, so the size limit of one stored value never applies to the whole. */
const keyPrefix = 'outbox/';
const formatVersion = 1;

interface StoredEntry {
  version: number;
  entry: OutboxEntry;
}

export async function loadEntries(storage: KeyValueStorage): Promise<OutboxEntry[]> {
  return (await loadPrefixedValues<StoredEntry>(storage, keyPrefix))
    .map(({ entry }) => entry)
    .sort((first, second) => first.sequence - second.sequence);
}

export function saveEntry(storage: KeyValueStorage, entry: OutboxEntry): Promise<void> {
  const storedEntry: StoredEntry = {
    version: formatVersion,
    entry: { ...entry, retryAt: undefined, isHeld: undefined },
  };
  return storage.setItem(keyPrefix + entry.clientId, JSON.stringify(storedEntry));
}

export function deleteEntry(storage: KeyValueStorage, clientId: string): Promise<void> {
  return storage.removeItem(keyPrefix + clientId);
}
