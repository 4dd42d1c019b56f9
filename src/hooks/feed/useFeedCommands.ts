import { useMemo } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { FeedItem } from '@/services/api/generated';
import { getTable, getValues } from '@/services/cache/tables';
import { getDisplayedFeedItem } from '@/services/outbox/pending/pendingFeed';
import { isTaskUpdate } from '@/utils/feed/feedRules';

interface FeedCommands {
  markRead: (feedItem: FeedItem) => void;
  markTaskUpdatesRead: (taskId: string) => void;
  /** An item that is newer than `newestItem` stays unread, also if the command is sent late. */
  markAllRead: (newestItem: FeedItem) => void;
}

export function useFeedCommands(): FeedCommands {
  const { outbox, queryClient } = useUserServices();

  return useMemo(() => {
    function markRead(feedItem: FeedItem): void {
      const { id: feedItemId, workspaceId } = feedItem;
      if (!getDisplayedFeedItem(feedItem, outbox.store.getState().entries).readAt) {
        outbox.enqueueCommand({ type: 'markFeedRead', workspaceId, request: { feedItemId } });
      }
    }

    return {
      markRead,
      markTaskUpdatesRead: (taskId) =>
        getValues(getTable(queryClient, 'feedItems'))
          .filter((feedItem) => isTaskUpdate(feedItem, taskId))
          .forEach(markRead),
      markAllRead: ({ createdAt: createdUntil, workspaceId }) => {
        outbox.enqueueCommand({ type: 'markFeedRead', workspaceId, request: { createdUntil } });
      },
    };
  }, [outbox, queryClient]);
}
