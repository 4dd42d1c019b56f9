import { useEffect, useRef } from 'react';

import { useConversationSummary } from '@/hooks/chats/useConversation';
import { useMarkFeedItemsRead } from '@/hooks/feed/useMarkFeedItemsRead';
import { useUserServices } from '@/hooks/session/useUserServices';

import { useIsOnScreen } from './useIsOnScreen';

/** Marks a conversation and its mentions as read up to `displayedUntil`, while it is on screen. */
export function useMarkRead(conversationId: string, displayedUntil = ''): void {
  const { outbox } = useUserServices();
  const { unreadCount = 0, lastReadAt = '' } = useConversationSummary(conversationId) ?? {};
  const shouldMark = useIsOnScreen() && unreadCount > 0 && displayedUntil > lastReadAt;
  // A refused command restores `lastReadAt`, and must not be queued again.
  const markedUntilRef = useRef('');

  useMarkFeedItemsRead(
    (feedItem) =>
      feedItem.type === 'mentioned' &&
      feedItem.conversationId === conversationId &&
      feedItem.createdAt <= displayedUntil,
  );

  useEffect(() => {
    if (shouldMark && displayedUntil > markedUntilRef.current) {
      markedUntilRef.current = displayedUntil;
      outbox.enqueueCommand({
        type: 'markConversationRead',
        conversationId,
        lastReadAt: displayedUntil,
      });
    }
  }, [outbox, conversationId, shouldMark, displayedUntil]);
}
