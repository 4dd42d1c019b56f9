import type { FeedItem, FeedReadEvent, Message } from '@/services/api/generated';
import { isCoveredByRead } from '@/utils/feed/feedRules';

import type { CacheContext } from '../CacheContext';
import { deleteRows, getRow, getTable, getValues, setRows, updateRows } from '../tables';
import { updateCounts } from './counts';

export function storeFeedItems({ queryClient }: CacheContext, feedItems: FeedItem[]): void {
  const mergedItems = feedItems.map((feedItem) => ({
    ...feedItem,
    readAt: feedItem.readAt ?? getRow(queryClient, 'feedItems', feedItem.id)?.readAt,
  }));
  setRows(queryClient, 'feedItems', mergedItems);
}

export function applyNewFeedItem(cache: CacheContext, feedItem: FeedItem): void {
  storeFeedItems(cache, [feedItem]);
  updateCounts(cache, feedItem.workspaceId, { before: [], after: ['unreadFeedItems'] });
}

function subtractUnreadItems(cache: CacheContext, workspaceId: string, items: FeedItem[]): void {
  const before = items.filter((item) => !item.readAt).map(() => 'unreadFeedItems' as const);
  updateCounts(cache, workspaceId, { before, after: [] });
}

export function applyFeedRead(cache: CacheContext, event: FeedReadEvent): void {
  const newlyReadItems = getValues(getTable(cache.queryClient, 'feedItems')).filter(
    (feedItem) => !feedItem.readAt && isCoveredByRead(feedItem, event.workspaceId, event),
  );
  updateRows(cache.queryClient, 'feedItems', (feedItem) =>
    newlyReadItems.includes(feedItem) ? { ...feedItem, readAt: event.readAt } : feedItem,
  );
  subtractUnreadItems(cache, event.workspaceId, newlyReadItems);
}

/** Updates the text of a mention's item, or removes the item with the mention or its message. */
export function updateMentionItem(cache: CacheContext, message: Message): void {
  const { queryClient, userId } = cache;

  function isMentionItem({ type, messageId }: FeedItem): boolean {
    return type === 'mentioned' && messageId === message.id;
  }

  const feedItem = getValues(getTable(queryClient, 'feedItems')).find(isMentionItem);
  if (!feedItem) {
    return;
  }
  if (message.deletedAt || !message.mentions.includes(userId)) {
    deleteRows(queryClient, 'feedItems', isMentionItem);
    subtractUnreadItems(cache, feedItem.workspaceId, [feedItem]);
  } else {
    updateRows(queryClient, 'feedItems', (item) =>
      isMentionItem(item) ? { ...item, messageBody: message.body } : item,
    );
  }
}
