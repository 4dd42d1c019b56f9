import type { FeedItem } from '@/services/api/generated';
import { isCoveredByRead } from '@/utils/feed/feedRules';

import type { OutboxEntry } from '../commands';

export function getDisplayedFeedItem(feedItem: FeedItem, entries: OutboxEntry[]): FeedItem {
  const readEntry = entries.find(
    ({ command }) =>
      command.type === 'markFeedRead' &&
      isCoveredByRead(feedItem, command.workspaceId, command.request),
  );
  return readEntry && !feedItem.readAt ? { ...feedItem, readAt: readEntry.createdAt } : feedItem;
}
