import type { FeedItem } from '@/services/api/generated';
import { getDayKey } from '@/utils/time/formatDate';

export type FeedRow =
  | { kind: 'day'; key: string; timestamp: string }
  | { kind: 'item'; key: string; feedItem: FeedItem };

/**
 * The list keeps its first visible row in position. With a constant key on the top row, a list
 * that is not scrolled therefore shows new items, also those that start a new day.
 */
const newestDayKey = 'newestDay';

/** Puts a header before each calendar day of `timezone`. `feedItems` are newest first. */
export function buildFeedRows(feedItems: FeedItem[], timezone: string): FeedRow[] {
  const rows: FeedRow[] = [];
  let previousDayKey: string | undefined;
  for (const feedItem of feedItems) {
    const dayKey = getDayKey(feedItem.createdAt, timezone);
    if (dayKey !== previousDayKey) {
      const key = previousDayKey ? dayKey : newestDayKey;
      rows.push({ kind: 'day', key, timestamp: feedItem.createdAt });
    }
    rows.push({ kind: 'item', key: feedItem.id, feedItem });
    previousDayKey = dayKey;
  }
  return rows;
}
