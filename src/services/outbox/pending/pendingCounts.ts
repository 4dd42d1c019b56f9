import type { Counts, FeedItem, Task } from '@/services/api/generated';
import { resolveSummary, type CachedSummary } from '@/services/cache/cachedSummary';
import { getValues, type Table } from '@/services/cache/tables';
import {
  applyCountChange,
  getChatCountNames,
  getTaskCountNames,
  type CountChange,
} from '@/utils/counts/counts';

import type { OutboxEntry } from '../commands';
import { getPendingConversationIds, isLeaving } from './pendingConversations';
import { getDisplayedFeedItem } from './pendingFeed';
import { getDisplayedSummary } from './pendingSummaries';
import { getPendingTasks } from './pendingTasks';

interface CountSources {
  userId: string;
  workspaceId: string;
  entries: OutboxEntry[];
  tasks: Table<Task>;
  summaries: Table<CachedSummary>;
  feedItems: Table<FeedItem>;
}

function getTaskChanges({ userId, workspaceId, entries, tasks }: CountSources): CountChange[] {
  return [...getPendingTasks((id) => tasks.rows[id]?.value, entries, userId).values()]
    .filter((task) => task.workspaceId === workspaceId)
    .map((task) => ({
      before: getTaskCountNames(tasks.rows[task.id]?.value, userId),
      after: getTaskCountNames(task, userId),
    }));
}

function getChatChanges({ userId, workspaceId, entries, summaries }: CountSources): CountChange[] {
  return [...getPendingConversationIds(entries)].flatMap((conversationId) => {
    const cachedSummary = summaries.rows[conversationId]?.value;
    const summary = getDisplayedSummary(conversationId, cachedSummary, entries, userId);
    const before = getChatCountNames(resolveSummary(cachedSummary, userId));
    const after = isLeaving(conversationId, entries, userId) ? [] : getChatCountNames(summary);
    return summary?.workspaceId === workspaceId ? [{ before, after }] : [];
  });
}

function countUnreadFeedItems(confirmedCount: number, sources: CountSources): number {
  const { workspaceId, entries, feedItems } = sources;
  const cachedUnreadItems = getValues(feedItems).filter(
    (item) => item.workspaceId === workspaceId && !item.readAt,
  );
  const remainingCount = cachedUnreadItems.filter(
    (item) => !getDisplayedFeedItem(item, entries).readAt,
  ).length;
  const isMarkingAll = entries.some(
    ({ command }) =>
      command.type === 'markFeedRead' &&
      command.workspaceId === workspaceId &&
      command.request.createdUntil,
  );
  const uncachedCount = isMarkingAll ? 0 : confirmedCount - cachedUnreadItems.length;
  return Math.max(0, remainingCount + uncachedCount);
}

/** Returns the counts as they will be once the queued commands are sent. */
export function getDisplayedCounts(confirmed: Counts, sources: CountSources): Counts {
  const changes = [...getTaskChanges(sources), ...getChatChanges(sources)];
  return {
    ...changes.reduce(applyCountChange, confirmed),
    unreadFeedItems: countUnreadFeedItems(confirmed.unreadFeedItems, sources),
  };
}
