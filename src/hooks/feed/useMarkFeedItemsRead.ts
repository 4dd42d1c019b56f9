import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnScreen } from '@/hooks/messages/useIsOnScreen';
import type { FeedItem } from '@/services/api/generated';
import { getTableKey, getValues, type Table } from '@/services/cache/tables';

import { useFeedCommands } from './useFeedCommands';

/** Marks the feed items whose content the caller displays as read, while the user can see it. */
export function useMarkFeedItemsRead(isDisplayed: (feedItem: FeedItem) => boolean): void {
  const { markRead } = useFeedCommands();
  const isOnScreen = useIsOnScreen();
  const { data: unreadItems } = useQuery({
    queryKey: getTableKey('feedItems'),
    queryFn: skipToken,
    select: (table: Table<FeedItem>) =>
      getValues(table).filter((feedItem) => !feedItem.readAt && isDisplayed(feedItem)),
  });

  useEffect(() => {
    if (isOnScreen) {
      unreadItems?.forEach(markRead);
    }
  }, [isOnScreen, unreadItems, markRead]);
}
