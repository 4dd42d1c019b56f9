import type { Conversation, ConversationSummary } from '@/services/api/generated';
import { resolveSummary, type CachedSummary } from '@/services/cache/cachedSummary';
import { getLaterTimestamp } from '@/utils/sorting/compare';

import type { Command, OutboxEntry } from '../commands';
import {
  createConversation,
  findCreationEntry,
  getConversationCommands,
} from './pendingConversations';
import { applyPendingChanges, getUnsentMessages, type DisplayedMessage } from './pendingMessages';

export interface DisplayedSummary extends ConversationSummary {
  lastMessage?: DisplayedMessage;
}

function createSummary(conversation: Conversation | undefined): ConversationSummary | undefined {
  return (
    conversation && {
      conversationId: conversation.id,
      workspaceId: conversation.workspaceId,
      kind: conversation.kind,
      lastReadAt: conversation.createdAt,
      unreadCount: 0,
      hasUnreadMention: false,
      isMuted: false,
      isArchived: false,
      savedMessageIds: [],
      updatedAt: conversation.createdAt,
    }
  );
}

/** After a partial read only the server knows how many messages remain unread. */
function applyRead(summary: DisplayedSummary, readUntil: string): DisplayedSummary {
  const lastReadAt = getLaterTimestamp(summary.lastReadAt, readUntil);
  return lastReadAt < (summary.lastMessageAt ?? '')
    ? { ...summary, lastReadAt }
    : {
        ...summary,
        lastReadAt,
        unreadCount: 0,
        hasUnreadMention: false,
        firstUnreadMessageId: undefined,
      };
}

function applyToSummary(summary: DisplayedSummary, command: Command): DisplayedSummary {
  switch (command.type) {
    case 'updateConversationSettings':
      return { ...summary, ...command.settings };
    case 'sendMessage':
    case 'sendAttachment':
    case 'sendDoc':
    case 'forwardMessage':
      return { ...summary, isArchived: summary.isArchived && summary.isMuted };
    case 'markConversationRead':
      return applyRead(summary, command.lastReadAt);
    case 'setMessageSaved': {
      const otherIds = summary.savedMessageIds.filter((id) => id !== command.messageId);
      return {
        ...summary,
        savedMessageIds: command.isSaved ? [...otherIds, command.messageId] : otherIds,
      };
    }
    default:
      return summary;
  }
}

/** Returns the summary as it will be once `entries` are sent. */
export function getDisplayedSummary(
  conversationId: string,
  cachedSummary: CachedSummary | undefined,
  entries: OutboxEntry[],
  userId: string,
): DisplayedSummary | undefined {
  const confirmed =
    resolveSummary(cachedSummary, userId) ??
    createSummary(createConversation(findCreationEntry(conversationId, entries), userId));
  if (!confirmed) {
    return undefined;
  }
  const summary = getConversationCommands(conversationId, entries).reduce(
    applyToSummary,
    confirmed,
  );
  const knownMessages = summary.lastMessage ? [summary.lastMessage] : [];
  const unsentMessages = getUnsentMessages(conversationId, knownMessages, entries, userId);
  const lastMessage = applyPendingChanges(
    [...knownMessages, ...unsentMessages],
    entries,
    userId,
  ).at(-1);
  return lastMessage && lastMessage !== summary.lastMessage
    ? { ...summary, lastMessage, lastMessageAt: lastMessage.createdAt }
    : summary;
}
