import { useUserServices } from '@/hooks/session/useUserServices';
import type { FeedItem } from '@/services/api/generated';

interface FeedCommands {
  markRead: (feedItem: FeedItem) => void;
  /** An item that is newer than `newestItem` stays unread, also if the command is sent late. */
  markAllRead: (newestItem: FeedItem) => void;
}

export function useFeedCommands(): FeedCommands {
  const { outbox } = useUserServices();
  return {
    markRead: ({ id: feedItemId, workspaceId, readAt }) => {
      if (!readAt) {
        outbox.enqueueCommand({ type: 'markFeedRead', workspaceId, request: { feedItemId } });
      }
    },
    markAllRead: ({ createdAt: createdUntil, workspaceId }) => {
      outbox.enqueueCommand({ type: 'markFeedRead', workspaceId, request: { createdUntil } });
    },
  };
}
