import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useConversationEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import {
  emptyHistory,
  findRangeKeys,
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

export interface HistoryPaging {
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
  /** Identifies the range of history: `latestRangeKey`, or the id of a message in it. */
  rangeKey: string;
  isAnchorLoading: boolean;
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
  const {
    mutate,
    isPending,
    error,
    variables: requestedId,
  } = useMutation({
    mutationFn: (messageId: string) =>
      loadHistoryPage(services, conversationId, rangeKey, { [direction]: messageId }),
  });
  const isLoading = isPending && requestedId === boundaryId;
  return {
    hasMore: boundaryId !== undefined,
    isLoading,
    error: requestedId === boundaryId ? error : null,
    loadMore: () => {
      if (boundaryId && !isLoading) {
        mutate(boundaryId);
      }
    },
  };
}

/** Keeps the current range while it is one of `candidateKeys`, because ranges can overlap. */
function useRangeKey(candidateKeys: string[]): string {
  const [currentKey, setCurrentKey] = useState(latestRangeKey);
  const [firstKey = latestRangeKey] = candidateKeys;
  const rangeKey = candidateKeys.includes(currentKey) ? currentKey : firstKey;
  if (rangeKey !== currentKey) {
    setCurrentKey(rangeKey);
  }
  return rangeKey;
}

/**
 * Returns the loaded range of history that holds `anchorMessageId`, or without an anchor the
 * newest messages. While the anchor's page is loading, it returns the previous range.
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
  const anchorRangeKeys = useMemo(
    () => (anchorMessageId ? findRangeKeys(history, anchorMessageId) : [latestRangeKey]),
    [history, anchorMessageId],
  );
  const isAnchorMissing = anchorRangeKeys.length === 0;
  const { error: anchorError } = useQuery({
    queryKey: queryKeys.rangeRequest(conversationId, anchorMessageId ?? latestRangeKey),
    queryFn:
      anchorMessageId && isAnchorMissing && history.syncedAt
        ? async () => {
            await loadHistoryPage(services, conversationId, anchorMessageId, {
              around: anchorMessageId,
            });
            return null;
          }
        : skipToken,
    staleTime: 0,
  });

  const rangeKey = useRangeKey(isAnchorMissing ? Object.keys(history.ranges) : anchorRangeKeys);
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
    rangeKey,
    isAnchorLoading: isAnchorMissing && !anchorError,
    anchorError: isAnchorMissing ? anchorError : null,
    older: useHistoryPaging(conversationId, rangeKey, 'before', range?.oldest?.id),
    newer: useHistoryPaging(conversationId, rangeKey, 'after', range?.newest?.id),
  };
}
