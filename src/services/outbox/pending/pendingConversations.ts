import type { Conversation } from '@/services/api/generated';

import { getConversationIds, getCreatedConversationId } from '../commandRules';
import type { Command, OutboxEntry } from '../commands';
import { isDisplayed } from './pendingEntries';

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
  return getConversationCommands(conversationId, entries).some(
    (command) => command.type === 'removeParticipant' && command.userId === userId,
  );
}

export function getConversationCommands(conversationId: string, entries: OutboxEntry[]): Command[] {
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

export function createConversation(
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
    conversation &&
    getConversationCommands(conversationId, entries).reduce(applyToConversation, conversation)
  );
}
