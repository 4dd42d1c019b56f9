import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { ConversationFilter } from '@/services/api/generated';
import { selectListValues } from '@/services/cache/listPages';
import { loadConversationPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import {
  getPendingConversationIds,
  isLeaving,
} from '@/services/outbox/pending/pendingConversations';
import {
  getDisplayedSummary,
  type DisplayedSummary,
} from '@/services/outbox/pending/pendingSummaries';
import { compareByLastMessage, matchesConversationFilter } from '@/utils/chats/conversationFilters';

export function useChatList(filter: ConversationFilter): PagedList<DisplayedSummary> {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const table = useTable('summaries');
  const entries = useOutboxEntries();
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.chatList(workspaceId, filter),
    (cursor, signal) =>
      loadConversationPage(
        services,
        api.listConversations({ path: { workspaceId }, query: { filter, cursor }, signal }),
      ),
  );

  const items = useMemo(
    () =>
      selectListValues({
        pages,
        table,
        pendingIds: getPendingConversationIds(entries),
        getValue: (id) => {
          const summary = getDisplayedSummary(id, table.rows[id]?.value, entries, userId);
          const isListed =
            summary?.workspaceId === workspaceId &&
            matchesConversationFilter(summary, filter) &&
            !isLeaving(id, entries, userId);
          return isListed ? summary : undefined;
        },
        compare: compareByLastMessage,
      }),
    [pages, table, entries, filter, userId, workspaceId],
  );

  return { items, ...pagingState };
}
