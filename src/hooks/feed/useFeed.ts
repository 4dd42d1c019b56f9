import { useMemo } from 'react';

import { usePagedQuery, type PagedList } from '@/hooks/cache/usePagedQuery';
import { useTable } from '@/hooks/cache/useTable';
import { useOutboxEntries } from '@/hooks/outbox/useOutboxEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import type { FeedItem } from '@/services/api/generated';
import { selectListValues } from '@/services/cache/listPages';
import { loadFeedPage } from '@/services/cache/loadListPage';
import { queryKeys } from '@/services/cache/queryKeys';
import { getDisplayedFeedItem } from '@/services/outbox/pending/pendingFeed';
import { compareByCreation } from '@/utils/sorting/compare';

export function useFeed(): PagedList<FeedItem> {
  const services = useUserServices();
  const workspaceId = useWorkspaceId();
  const table = useTable('feedItems');
  const entries = useOutboxEntries(({ command }) => command.type === 'markFeedRead');
  const { pages, ...pagingState } = usePagedQuery(
    queryKeys.feedList(workspaceId),
    (cursor, signal) =>
      loadFeedPage(
        services,
        services.api.listFeedItems({ path: { workspaceId }, query: { cursor }, signal }),
      ),
  );

  const items = useMemo(
    () =>
      selectListValues({
        pages,
        table,
        pendingIds: [],
        getValue: (id) => {
          const feedItem = table.rows[id]?.value;
          return feedItem?.workspaceId === workspaceId
            ? getDisplayedFeedItem(feedItem, entries)
            : undefined;
        },
        compare: (first, second) => compareByCreation(second, first),
      }),
    [pages, table, entries, workspaceId],
  );

  return { items, ...pagingState };
}
