import type { WorkspaceDirectory } from '@/services/api/generated';

import type { CacheContext } from '../CacheContext';
import { emptyHistory } from '../messageHistory';
import { queryKeys } from '../queryKeys';
import { refreshQueries } from '../refreshQueries';
import { deleteRows, getTable, getValues } from '../tables';
import { updateHistory } from './messages';

/** Erases conversations that the user may no longer open, with their tasks, docs and feed items. */
export function purgeConversations(cache: CacheContext, conversationIds: string[]): void {
  const { queryClient } = cache;
  const purgedIds = new Set(conversationIds);
  deleteRows(queryClient, 'conversations', ({ id }) => purgedIds.has(id));
  deleteRows(queryClient, 'summaries', ({ id }) => purgedIds.has(id));
  deleteRows(queryClient, 'tasks', ({ conversationId }) => purgedIds.has(conversationId));
  deleteRows(queryClient, 'docs', ({ conversationId }) => purgedIds.has(conversationId));
  deleteRows(queryClient, 'feedItems', ({ conversationId }) => purgedIds.has(conversationId));
  for (const conversationId of purgedIds) {
    updateHistory(cache, conversationId, () => emptyHistory);
  }
}

export function applyConversationRemoval(cache: CacheContext, conversationId: string): void {
  purgeConversations(cache, [conversationId]);
  // Cancels reads that began before the removal, and lets open screens learn of the refusal.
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
  const conversationIds = [
    ...getValues(getTable(queryClient, 'tasks')),
    ...getValues(getTable(queryClient, 'feedItems')),
    ...getValues(getTable(queryClient, 'summaries')).map((summary) => summary.confirmed),
  ]
    .filter((row) => row.workspaceId === workspaceId)
    .map((row) => row.conversationId);
  purgeConversations(cache, conversationIds);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(workspaceId) });
}
