import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRequestState, type RequestState } from '@/hooks/cache/requestState';
import { useRow } from '@/hooks/cache/useTable';
import { useConversationEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserId, useUserServices } from '@/hooks/session/useUserServices';
import type { Conversation } from '@/services/api/generated';
import {
  findCreationEntry,
  getDisplayedConversation,
} from '@/services/outbox/pending/pendingConversations';
import {
  getDisplayedSummary,
  type DisplayedSummary,
} from '@/services/outbox/pending/pendingSummaries';
import { createSyncQuery } from '@/services/realtime/syncConversation';

/** Returns a cached or queued conversation with its queued changes. It makes no request. */
export function useConversation(conversationId: string): Conversation | undefined {
  const userId = useUserId();
  const confirmed = useRow('conversations', conversationId);
  const entries = useConversationEntries(conversationId);
  return useMemo(
    () => getDisplayedConversation(conversationId, confirmed, entries, userId),
    [conversationId, confirmed, entries, userId],
  );
}

/** Returns the user's unread count and settings for a conversation. It makes no request. */
export function useConversationSummary(conversationId: string): DisplayedSummary | undefined {
  const userId = useUserId();
  const cachedSummary = useRow('summaries', conversationId);
  const entries = useConversationEntries(conversationId);
  return useMemo(
    () => getDisplayedSummary(conversationId, cachedSummary, entries, userId),
    [conversationId, cachedSummary, entries, userId],
  );
}

/** Loads a conversation with its newest messages, and catches it up while it is on screen. */
export function useConversationRequest(conversationId: string): RequestState {
  const services = useUserServices();
  const entries = useConversationEntries(conversationId);
  return getRequestState(
    useQuery({
      ...createSyncQuery(services, conversationId),
      staleTime: 0,
      enabled: !findCreationEntry(conversationId, entries),
    }),
  );
}
