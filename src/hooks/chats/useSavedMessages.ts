import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { MessageHistory } from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';
import { getTable } from '@/services/cache/tables';
import {
  getDisplayedSavedMessages,
  type SavedMessagePage,
} from '@/services/outbox/pending/pendingSavedMessages';
import type { MessageResult } from '@/utils/chats/messageResults';

export function useSavedMessages(): PagedList<MessageResult> {
  const { api, queryClient, userId } = useUserServices();
  const workspaceId = useWorkspaceId();
  const summaries = useTable('summaries');
  const conversations = useTable('conversations');
  const entries = useOutboxEntries();
  const { pages, ...pagingState } = usePagedQuery<SavedMessagePage>(
    queryKeys.savedMessages(workspaceId),
    async (cursor, signal) => {
      const { revision } = getTable(queryClient, 'summaries');
      const request = { path: { workspaceId }, query: { cursor }, signal };
      return { ...(await api.listSavedMessages(request)).data, revision };
    },
  );

  const items = useMemo(
    () =>
      getDisplayedSavedMessages({
        userId,
        workspaceId,
        pages,
        summaries,
        conversations,
        entries,
        getCachedMessages: (conversationId) =>
          queryClient.getQueryData<MessageHistory>(queryKeys.history(conversationId))?.messages ??
          [],
      }),
    [userId, workspaceId, pages, summaries, conversations, entries, queryClient],
  );

  return { items, ...pagingState };
}
