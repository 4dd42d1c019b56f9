import type {
  Conversation,
  ConversationState,
  ConversationSummary,
  Participant,
  ReadReceiptEvent,
} from '@/services/api/generated';
import { isAccessError } from '@/services/api/requestFailure';
import { getChatCountNames } from '@/utils/counts/counts';
import { getLaterTimestamp, selectNewerVersion } from '@/utils/sorting/compare';

import type { CacheContext } from '../CacheContext';
import { mergeSummary, resolveSummary, type CachedSummary } from '../cachedSummary';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';
import { getRow, setRows } from '../tables';
import { updateCounts } from './counts';
import { purgeConversations } from './removals';

/** Read receipts do not advance `updatedAt`, so each `lastReadAt` only ever increases. */
function advanceReadState(conversation: Conversation, receipts: Participant[]): Conversation {
  const lastReadAtByUserId = new Map(
    receipts.map((receipt) => [receipt.userId, receipt.lastReadAt]),
  );
  const participants = conversation.participants.map(({ userId, lastReadAt }) => ({
    userId,
    lastReadAt: getLaterTimestamp(lastReadAt, lastReadAtByUserId.get(userId) ?? ''),
  }));
  return { ...conversation, participants };
}

function storeConversations({ queryClient }: CacheContext, conversations: Conversation[]): void {
  const mergedConversations = conversations.map((incoming) => {
    const current = getRow(queryClient, 'conversations', incoming.id);
    return advanceReadState(selectNewerVersion(current, incoming), current?.participants ?? []);
  });
  setRows(queryClient, 'conversations', mergedConversations);
}

export function storeSummaries(
  { queryClient }: CacheContext,
  summaries: ConversationSummary[],
): void {
  const mergedSummaries = summaries.map((summary) =>
    mergeSummary(getRow(queryClient, 'summaries', summary.conversationId), summary),
  );
  setRows(queryClient, 'summaries', mergedSummaries);
}

export function storeConversationStates(cache: CacheContext, states: ConversationState[]): void {
  storeConversations(
    cache,
    states.map((state) => state.conversation),
  );
  storeSummaries(
    cache,
    states.map((state) => state.summary),
  );
}

/** Stores a changed summary and moves the chat counts with it. */
export function replaceSummary(cache: CacheContext, summary: CachedSummary): void {
  const { queryClient, userId } = cache;
  const previousSummary = getRow(queryClient, 'summaries', summary.id);
  const before = getChatCountNames(resolveSummary(previousSummary, userId));
  const after = getChatCountNames(resolveSummary(summary, userId));
  setRows(queryClient, 'summaries', [summary]);
  if (!previousSummary || before.join() !== after.join()) {
    updateCounts(cache, summary.confirmed.workspaceId, { before, after });
  }
}

export function applySummaryChange(cache: CacheContext, summary: ConversationSummary): void {
  const current = getRow(cache.queryClient, 'summaries', summary.conversationId);
  replaceSummary(cache, mergeSummary(current, summary));
  const previousSavedIds = current?.confirmed.savedMessageIds ?? [];
  if (summary.savedMessageIds.some((messageId) => !previousSavedIds.includes(messageId))) {
    void refreshQueries(cache.queryClient, queryKeys.savedMessages(summary.workspaceId));
  }
}

/** Repeats the requests that were denied before the user was added to `conversation` again. */
function resetDeniedRequests({ queryClient }: CacheContext, { id, taskId }: Conversation): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey, state }) =>
      isAccessError(state.error) && queryKey.some((part) => part === id || part === taskId),
  });
}

/**
 * Fetches a conversation whose summary an event cannot determine. `changedAt` is that event's
 * timestamp, so the events of one write share a request. After a failure, catch-up repairs it.
 */
export function reloadConversation(
  cache: CacheContext,
  conversationId: string,
  changedAt: string,
): void {
  void cache.queryClient.prefetchQuery({
    queryKey: [...queryKeys.conversationRequest(conversationId), changedAt],
    queryFn: async ({ signal }) => {
      try {
        const { data } = await cache.api.getConversation({ path: { conversationId }, signal });
        storeConversationStates(cache, [data]);
        resetDeniedRequests(cache, data.conversation);
        void refreshQueries(cache.queryClient, queryKeys.counts(data.conversation.workspaceId));
        return null;
      } catch (error) {
        // The events of an earlier write can arrive after `conversation:removed`.
        if (isAccessError(error)) {
          purgeConversations(cache, [conversationId]);
        }
        throw error;
      }
    },
  });
}

export function applyConversationChange(cache: CacheContext, conversation: Conversation): void {
  storeConversations(cache, [conversation]);
  if (!getRow(cache.queryClient, 'summaries', conversation.id)) {
    reloadConversation(cache, conversation.id, conversation.updatedAt);
  }
}

export function applyReadReceipt({ queryClient }: CacheContext, receipt: ReadReceiptEvent): void {
  const conversation = getRow(queryClient, 'conversations', receipt.conversationId);
  if (conversation) {
    setRows(queryClient, 'conversations', [advanceReadState(conversation, [receipt])]);
  }
}
