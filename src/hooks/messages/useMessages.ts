import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useConversationEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import {
  emptyHistory,
  findRangeKey,
  getMessagesInRange,
  latestRangeKey,
  type MessageHistory,
} from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';
import { findCreationEntry } from '@/services/outbox/pending/pendingConversations';
import {
  applyPendingChanges,
  getUnsentMessages,
  type DisplayedMessage,
} from '@/services/outbox/pending/pendingMessages';
import { loadHistoryPage } from '@/services/realtime/syncConversation';

interface HistoryPaging {
  hasMore: boolean;
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
}

export interface MessageWindow {
  /** Oldest first. Unsent messages come last, while the window reaches the conversation's end. */
  messages: DisplayedMessage[];
  /** False until `useConversationRequest` has loaded the conversation once. */
  isLoaded: boolean;
  /** Why the messages around the anchor could not be loaded. */
  anchorError: Error | null;
  older: HistoryPaging;
  newer: HistoryPaging;
}

function useHistoryPaging(
  conversationId: string,
  rangeKey: string,
  direction: 'before' | 'after',
  boundaryId: string | undefined,
): HistoryPaging {
  const services = useUserServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      loadHistoryPage(services, conversationId, rangeKey, { [direction]: boundaryId }),
  });
  return {
    hasMore: boundaryId !== undefined,
    isLoading: isPending,
    error,
    loadMore: () => {
      if (boundaryId && !isPending) {
        mutate();
      }
    },
  };
}

/**
 * Returns the loaded stretch of history that holds `anchorMessageId`. Without an anchor, and
 * while the anchor's page is loading, it returns the newest messages.
 */
export function useMessages(conversationId: string, anchorMessageId?: string): MessageWindow {
  const services = useUserServices();
  const { userId } = services;
  const entries = useConversationEntries(conversationId);
  const { data: history = emptyHistory } = useQuery<MessageHistory>({
    queryKey: queryKeys.history(conversationId),
    queryFn: skipToken,
    initialData: emptyHistory,
  });
  const anchorRangeKey = useMemo(
    () => anchorMessageId && findRangeKey(history, anchorMessageId),
    [history, anchorMessageId],
  );
  const { error: anchorError } = useQuery({
    queryKey: queryKeys.rangeRequest(conversationId, anchorMessageId ?? latestRangeKey),
    queryFn:
      anchorMessageId && !anchorRangeKey && history.syncedAt
        ? async () => {
            await loadHistoryPage(services, conversationId, anchorMessageId, {
              around: anchorMessageId,
            });
            return null;
          }
        : skipToken,
    staleTime: 0,
  });

  const rangeKey = anchorRangeKey || latestRangeKey;
  const range = history.ranges[rangeKey];
  const messages = useMemo(() => {
    const confirmed = getMessagesInRange(history.messages, range ?? {});
    const unsent = range?.newest
      ? []
      : getUnsentMessages(conversationId, history.messages, entries, userId);
    return applyPendingChanges([...confirmed, ...unsent], entries, userId);
  }, [conversationId, history.messages, range, entries, userId]);

  return {
    messages,
    isLoaded: Boolean(range ?? findCreationEntry(conversationId, entries)),
    anchorError,
    older: useHistoryPaging(conversationId, rangeKey, 'before', range?.oldest?.id),
    newer: useHistoryPaging(conversationId, rangeKey, 'after', range?.newest?.id),
  };
}
