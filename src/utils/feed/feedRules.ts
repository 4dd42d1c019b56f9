import type { FeedItem, FeedReadRequest } from '@/services/api/generated';

/** A mention is no update of its task: it is read with its message. */
export function isTaskUpdate(feedItem: FeedItem, taskId: string): boolean {
  return feedItem.taskId === taskId && feedItem.type !== 'mentioned';
}

export function isCoveredByRead(
  feedItem: FeedItem,
  workspaceId: string,
  { feedItemId, createdUntil = '' }: FeedReadRequest,
): boolean {
  return (
    feedItem.workspaceId === workspaceId &&
    (feedItem.id === feedItemId || feedItem.createdAt <= createdUntil)
  );
}
