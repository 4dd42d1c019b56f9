import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useFeedCommands } from '@/hooks/feed/useFeedCommands';
import { useCounts } from '@/hooks/workspaces/useCounts';
import type { FeedItem } from '@/services/api/generated';

/** Renders nothing while every item is read. `feedItems` are the loaded ones, newest first. */
export function MarkAllReadButton({ feedItems }: { feedItems: FeedItem[] }): ReactElement | null {
  const { markAllRead } = useFeedCommands();
  const unreadCount = useCounts()?.unreadFeedItems ?? 0;
  const hasUnreadItems = unreadCount > 0 || feedItems.some((feedItem) => !feedItem.readAt);
  const [newestItem] = feedItems;
  if (!newestItem || !hasUnreadItems) {
    return null;
  }
  return (
    <Button
      label="Mark all read"
      variant="text"
      icon={CheckCheck}
      onPress={() => markAllRead(newestItem)}
    />
  );
}
