import { useMemo, type ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { FeedItem } from '@/services/api/generated';
import { buildFeedRows } from '@/utils/feed/feedRows';
import { formatDayLabel } from '@/utils/time/formatDate';

import { FeedCard } from './FeedCard';

/** A new item does not move the cards that the user has scrolled to. */
const scrollAnchoring = { disabled: false };

export function FeedList({ feed }: { feed: PagedList<FeedItem> }): ReactElement {
  const timeContext = useTimeContext();
  const { timezone } = timeContext;
  const rows = useMemo(() => buildFeedRows(feed.items, timezone), [feed.items, timezone]);
  return (
    <List
      variant="cards"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.kind === 'day' ? row.kind : row.feedItem.type)}
      renderItem={({ item: row }) =>
        row.kind === 'day' ? (
          <SectionLabel>{formatDayLabel(row.timestamp, timeContext)}</SectionLabel>
        ) : (
          <FeedCard feedItem={row.feedItem} />
        )
      }
      maintainVisibleContentPosition={scrollAnchoring}
      onRefresh={feed.refresh}
      paging={feed}
    />
  );
}
