import type { QueryFunctionContext, QueryKey } from '@tanstack/react-query';

import type { ListMessagesData, MessagePage } from '@/services/api/generated';
import { isAccessError } from '@/services/api/requestFailure';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import type { CacheContext } from '@/services/cache/CacheContext';
import {
  emptyHistory,
  getPosition,
  latestRangeKey,
  type MessageHistory,
  type MessageRange,
} from '@/services/cache/messageHistory';
import { discardIfAccessLost } from '@/services/cache/Purge';
import { queryKeys } from '@/services/cache/queryKeys';
import { deleteRows } from '@/services/cache/tables';
import { updateHistory } from '@/services/cache/updates/messages';
import { purgeConversations } from '@/services/cache/updates/removals';

/** Past this many pages of changes, loading the newest messages anew is quicker. */
const maxCatchUpPageCount = 5;
const catchUpPageSize = 100;

type PageQuery = NonNullable<ListMessagesData['query']>;

function storePage(
  cache: CacheContext,
  conversationId: string,
  { messages, tasks }: Pick<MessagePage, 'messages' | 'tasks'>,
): void {
  applyServerEvent(cache, { type: 'tasks:loaded', payload: tasks });
  applyServerEvent(cache, { type: 'messages:loaded', payload: { conversationId, messages } });
}

function getPageRange({ messages, hasOlder, hasNewer }: MessagePage): MessageRange {
  return {
    oldest: hasOlder ? getPosition(messages[0]) : undefined,
    newest: hasNewer ? getPosition(messages.at(-1)) : undefined,
  };
}

/** Extends the range under `rangeKey` by a page `before` or `after`, or starts it `around`. */
export async function loadHistoryPage(
  cache: CacheContext,
  conversationId: string,
  rangeKey: string,
  query: PageQuery,
): Promise<void> {
  const request = cache.api.listMessages({ path: { conversationId }, query });
  const page = (await discardIfAccessLost(cache.purges, conversationId, request))?.data;
  if (!page) {
    return;
  }
  const pageRange = getPageRange(page);
  storePage(cache, conversationId, page);
  updateHistory(cache, conversationId, (history) => {
    const range = history.ranges[rangeKey] ?? pageRange;
    // A bound moves only if the page starts at it; a reload may have replaced it meanwhile.
    const extendedRange = {
      oldest: query.before && query.before === range.oldest?.id ? pageRange.oldest : range.oldest,
      newest: query.after && query.after === range.newest?.id ? pageRange.newest : range.newest,
    };
    return { ...history, ranges: { ...history.ranges, [rangeKey]: extendedRange } };
  });
}

async function loadLatestMessages(
  cache: CacheContext,
  conversationId: string,
  signal: AbortSignal,
): Promise<void> {
  const request = { path: { conversationId }, signal };
  const [{ data: state }, { data: page }] = await Promise.all([
    cache.api.getConversation(request),
    cache.api.listMessages(request),
  ]);
  applyServerEvent(cache, { type: 'conversations:loaded', payload: [state] });
  const newHistory = updateHistory(cache, conversationId, (history) => ({
    messages: history.messages.filter((message) => message.updatedAt > page.syncedAt),
    ranges: { [latestRangeKey]: getPageRange(page) },
    syncedAt: page.syncedAt,
  }));
  // Catch-up will not report earlier changes of these docs, so they are loaded again when shown.
  deleteRows(
    cache.queryClient,
    'docs',
    (doc) => doc.conversationId === conversationId && doc.updatedAt < page.syncedAt,
  );
  storePage(cache, conversationId, page);
  const keptMessages = [...page.messages, ...(newHistory?.messages ?? [])];
  cache.purges.emit({ type: 'historyReplaced', conversationId, keptMessages });
}

/** Applies the changes after `syncedAt`, and reports whether it reached the last of them. */
async function loadChanges(
  cache: CacheContext,
  conversationId: string,
  syncedAt: string,
  signal: AbortSignal,
): Promise<boolean> {
  let since = syncedAt;
  for (let pageIndex = 0; pageIndex < maxCatchUpPageCount; pageIndex += 1) {
    const { data: changes } = await cache.api.listChanges({
      path: { conversationId },
      query: { since, limit: catchUpPageSize },
      signal,
    });
    applyServerEvent(cache, { type: 'conversations:loaded', payload: [changes.state] });
    applyServerEvent(cache, { type: 'docs:loaded', payload: changes.docs });
    storePage(cache, conversationId, changes);
    updateHistory(cache, conversationId, (history) => ({ ...history, syncedAt: changes.syncedAt }));
    if (!changes.hasMore) {
      return true;
    }
    since = changes.syncedAt;
  }
  return false;
}

async function syncConversation(
  cache: CacheContext,
  conversationId: string,
  signal: AbortSignal,
): Promise<null> {
  // The history exists before the request, so that it collects what arrives meanwhile.
  const history = cache.queryClient.setQueryData<MessageHistory>(
    queryKeys.history(conversationId),
    (current) => current ?? emptyHistory,
  );
  try {
    const isCaughtUp =
      history?.syncedAt && (await loadChanges(cache, conversationId, history.syncedAt, signal));
    if (!isCaughtUp) {
      await loadLatestMessages(cache, conversationId, signal);
    }
    return null;
  } catch (error) {
    if (isAccessError(error)) {
      purgeConversations(cache, [conversationId]);
    }
    throw error;
  }
}

interface SyncQuery {
  queryKey: QueryKey;
  queryFn: (context: QueryFunctionContext) => Promise<null>;
}

/** The query that loads a conversation the first time and catches it up on every refetch. */
export function createSyncQuery(cache: CacheContext, conversationId: string): SyncQuery {
  return {
    queryKey: queryKeys.conversationRequest(conversationId),
    queryFn: ({ signal }) => syncConversation(cache, conversationId, signal),
  };
}
