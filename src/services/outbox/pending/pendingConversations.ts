import type { Conversation, ConversationSummary } from '@/services/api/generated';
import { resolveSummary, type CachedSummary } from '@/services/cache/cachedSummary';
import { getLaterTimestamp } from '@/utils/sorting/compare';

import { getConversationIds, getCreatedConversationId } from '../commandRules';
import type { Command, OutboxEntry } from '../commands';
import { isDisplayed } from './pendingEntries';
import { applyPendingChanges, getUnsentMessages, type DisplayedMessage } from './pendingMessages';

export interface DisplayedSummary extends ConversationSummary {
  lastMessage?: DisplayedMessage;
}

export function getPendingConversationIds(entries: OutboxEntry[]): Set<string> {
  return new Set(entries.flatMap((entry) => getConversationIds(entry.command)));
}

export function findCreationEntry(
  conversationId: string,
  entries: OutboxEntry[],
): OutboxEntry | undefined {
  return entries.find((entry) => getCreatedConversationId(entry.command) === conversationId);
}

/** Reports whether `entries` remove `userId` from the group. */
export function isLeaving(conversationId: string, entries: OutboxEntry[], userId: string): boolean {
  return getCommands(conversationId, entries).some(
    (command) => command.type === 'removeParticipant' && command.userId === userId,
  );
}

function getCommands(conversationId: string, entries: OutboxEntry[]): Command[] {
  return entries
    .filter(isDisplayed)
    .map((entry) => entry.command)
    .filter((command) => 'conversationId' in command && command.conversationId === conversationId);
}

function addParticipants(conversation: Conversation, userIds: string[]): Conversation {
  const addedParticipants = [...new Set(userIds)]
    .filter((userId) => !conversation.participants.some((other) => other.userId === userId))
    .map((userId) => ({ userId, lastReadAt: conversation.createdAt }));
  return { ...conversation, participants: [...conversation.participants, ...addedParticipants] };
}

function createConversation(
  entry: OutboxEntry | undefined,
  userId: string,
): Conversation | undefined {
  if (!entry) {
    return undefined;
  }
  const { command, createdAt } = entry;
  const base = { createdBy: userId, participants: [], createdAt, updatedAt: createdAt };
  switch (command.type) {
    case 'createDirectConversation': {
      const { conversationId: id, workspaceId } = command;
      const directUserIds = [userId, command.userId];
      return addParticipants(
        { ...base, id, workspaceId, kind: 'direct', directUserIds },
        directUserIds,
      );
    }
    case 'createGroup': {
      const { conversationId: id, workspaceId, name, userIds } = command;
      return addParticipants({ ...base, id, workspaceId, kind: 'group', name }, [
        userId,
        ...userIds,
      ]);
    }
    case 'createTask': {
      const { conversationId: id, workspaceId, task } = command;
      return addParticipants(
        { ...base, id, workspaceId, kind: 'task', name: task.title, taskId: task.id },
        [userId, task.assigneeId, ...(task.watcherIds ?? [])],
      );
    }
    default:
      return undefined;
  }
}

function applyToConversation(conversation: Conversation, command: Command): Conversation {
  switch (command.type) {
    case 'renameGroup':
      return { ...conversation, name: command.name };
    case 'addParticipants':
    case 'addWatchers':
      return addParticipants(conversation, command.userIds);
    case 'removeParticipant':
    case 'removeWatcher':
      return {
        ...conversation,
        participants: conversation.participants.filter(({ userId }) => userId !== command.userId),
      };
    case 'setPinnedMessage':
      return { ...conversation, pinnedMessage: command.message };
    case 'deleteMessage':
      return conversation.pinnedMessage?.id === command.messageId
        ? { ...conversation, pinnedMessage: undefined }
        : conversation;
    default:
      return conversation;
  }
}

/** Returns the conversation as it will be once `entries` are sent. */
export function getDisplayedConversation(
  conversationId: string,
  confirmed: Conversation | undefined,
  entries: OutboxEntry[],
  userId: string,
): Conversation | undefined {
  const conversation =
    confirmed ?? createConversation(findCreationEntry(conversationId, entries), userId);
  return (
    conversation && getCommands(conversationId, entries).reduce(applyToConversation, conversation)
  );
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
  const summary = getCommands(conversationId, entries).reduce(applyToSummary, confirmed);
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
