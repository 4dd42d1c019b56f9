import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserServices } from '@/hooks/session/useUserServices';
import { getConversationIds } from '@/services/outbox/commandRules';
import type { OutboxEntry } from '@/services/outbox/commands';

/** Renders again only when the entries that match `predicate` change. */
export function useOutboxEntries(predicate?: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  return useStore(
    useUserServices().outbox.store,
    useShallow(({ entries }) => (predicate ? entries.filter(predicate) : entries)),
  );
}

export function useConversationEntries(conversationId: string): OutboxEntry[] {
  return useOutboxEntries(({ command }) => getConversationIds(command).includes(conversationId));
}
