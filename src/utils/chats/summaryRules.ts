import type { ConversationSummary, Message } from '@/services/api/generated';
import { isNotice } from '@/utils/messages/messageRules';

/** Reports whether a message adds to the unread count of `userId` until it is read. */
function countsAsUnread(message: Message, userId: string): boolean {
  return message.senderId !== userId && !message.deletedAt && !isNotice(message);
}

/** Returns the summary after a message that is newer than everything that it covers. */
export function addMessageToSummary(
  summary: ConversationSummary,
  message: Message,
  userId: string,
): ConversationSummary {
  const isUnread = countsAsUnread(message, userId);
  return {
    ...summary,
    lastMessage: message,
    lastMessageAt: message.createdAt,
    unreadCount: summary.unreadCount + (isUnread ? 1 : 0),
    firstUnreadMessageId: summary.firstUnreadMessageId ?? (isUnread ? message.id : undefined),
    hasUnreadMention: summary.hasUnreadMention || (isUnread && message.mentions.includes(userId)),
    isArchived: summary.isArchived && summary.isMuted,
  };
}
