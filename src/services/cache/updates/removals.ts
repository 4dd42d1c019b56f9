import type { QueryClient } from '@tanstack/react-query';

import type { Message, WorkspaceDirectory } from '@/services/api/generated';

import type { CacheContext } from '../CacheContext';
import { emptyHistory } from '../messageHistory';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';
import { deleteRows, getTable, getValues } from '../tables';
import { updateMentionItem } from './feed';

/** Stale results would otherwise be displayed while they are refetched, and offline. */
function removeHiddenMessageResults(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: queryKeys.messageResults, type: 'inactive' });
}

/** Erases what the cache holds, outside the history, of those of `messages` that are deleted. */
export function purgeDeletedMessages(cache: CacheContext, messages: Message[]): void {
  const { queryClient, purges } = cache;
  for (const message of messages.filter(({ deletedAt }) => deletedAt)) {
    deleteRows(queryClient, 'docs', ({ messageId }) => messageId === message.id);
    updateMentionItem(cache, message);
    removeHiddenMessageResults(queryClient);
    purges.emit({ type: 'messageDeleted', conversationId: message.conversationId, message });
  }
}

/** Erases conversations that the user may no longer open, with their tasks, docs and feed items. */
export function purgeConversations(cache: CacheContext, conversationIds: string[]): void {
  const { queryClient, purges } = cache;
  const purgedIds = new Set(conversationIds);
  deleteRows(queryClient, 'conversations', ({ id }) => purgedIds.has(id));
  deleteRows(queryClient, 'summaries', ({ id }) => purgedIds.has(id));
  deleteRows(queryClient, 'tasks', ({ conversationId }) => purgedIds.has(conversationId));
  deleteRows(queryClient, 'docs', ({ conversationId }) => purgedIds.has(conversationId));
  deleteRows(queryClient, 'feedItems', ({ conversationId }) => purgedIds.has(conversationId));
  removeHiddenMessageResults(queryClient);
  for (const conversationId of purgedIds) {
    queryClient.setQueryData(
      queryKeys.history(conversationId),
      (history) => history && emptyHistory,
    );
    purges.emit({ type: 'accessLost', conversationId });
  }
}

/** Returns the conversations of which the tables hold a row, in one workspace or in all. */
export function listCachedConversationIds(
  queryClient: QueryClient,
  workspaceId?: string,
): string[] {
  return [
    ...getValues(getTable(queryClient, 'tasks')),
    ...getValues(getTable(queryClient, 'feedItems')),
    ...getValues(getTable(queryClient, 'summaries')).map((summary) => summary.confirmed),
    ...getValues(getTable(queryClient, 'conversations')),
  ]
    .filter((row) => !workspaceId || row.workspaceId === workspaceId)
    .map((row) => ('conversationId' in row ? row.conversationId : row.id));
}

export function applyConversationRemoval(cache: CacheContext, conversationId: string): void {
  purgeConversations(cache, [conversationId]);
  // Cancels reads that began before the removal, and lets open screens learn of the refusal.
  void cache.queryClient.cancelQueries({ type: 'inactive' });
  void refreshQueries(cache.queryClient);
}

export function applyWorkspaceRemoval(cache: CacheContext, workspaceId: string): void {
  const { queryClient } = cache;
  queryClient.setQueryData<WorkspaceDirectory>(
    queryKeys.workspaces,
    (directory) =>
      directory && {
        ...directory,
        workspaces: directory.workspaces.filter(({ id }) => id !== workspaceId),
      },
  );
  purgeConversations(cache, listCachedConversationIds(queryClient, workspaceId));
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(workspaceId) });
}
