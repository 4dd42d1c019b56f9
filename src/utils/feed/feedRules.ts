import type { FeedItem, FeedReadRequest } from '@/services/api/generated';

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
