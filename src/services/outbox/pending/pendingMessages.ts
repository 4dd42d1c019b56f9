import type { Message, Reaction, ReactionRequest, SystemEvent } from '@/services/api/generated';
import type { RequestFailure } from '@/services/api/requestFailure';

import type { OutboxEntry } from '../commands';
import { isDisplayed } from './pendingEntries';

/** A message as the user sees it. `pending` is present until the server confirms it. */
export interface DisplayedMessage extends Message {
  pending?: { clientId: string; failure?: RequestFailure };
}

function createMessages(entry: OutboxEntry, senderId: string): DisplayedMessage[] {
  const { command, clientId, failure, createdAt } = entry;
  const base = {
    senderId,
    mentions: [],
    reactions: [],
    isForwarded: false,
    createdAt,
    updatedAt: createdAt,
    pending: { clientId, failure },
  };
  function createNotice(id: string, conversationId: string, event: SystemEvent): DisplayedMessage {
    return { ...base, id, conversationId, kind: 'system', systemEvent: event };
  }

  switch (command.type) {
    case 'sendMessage': {
      const { messageId, conversationId, body, replyTo } = command;
      return [{ ...base, id: messageId, conversationId, kind: 'text', body, replyTo }];
    }
    case 'sendAttachment': {
      const { messageId, conversationId, kind, attachment, replyTo } = command;
      return [{ ...base, id: messageId, conversationId, kind, attachment, replyTo }];
    }
    case 'sendDoc': {
      const { messageId, conversationId, replyTo } = command;
      const { id, kind, title } = command.doc;
      return [{ ...base, id: messageId, conversationId, kind, doc: { id, title }, replyTo }];
    }
    case 'forwardMessage': {
      const { messageId, conversationId, source } = command;
      return [
        {
          ...source,
          ...base,
          id: messageId,
          conversationId,
          isForwarded: true,
          replyTo: undefined,
          editedAt: undefined,
        },
      ];
    }
    case 'createGroup':
      return [
        createNotice(clientId, command.conversationId, {
          type: 'group_created',
          text: command.name,
        }),
      ];
    case 'createTask': {
      const { id: taskId, assigneeId, card } = command.task;
      const userIds = [assigneeId];
      const notice = createNotice(clientId, command.conversationId, {
        type: 'task_assigned',
        userIds,
      });
      return card
        ? [
            notice,
            createNotice(card.messageId, card.conversationId, {
              type: 'task_card',
              taskId,
              userIds,
            }),
          ]
        : [notice];
    }
    default:
      return [];
  }
}

// Entries are immutable, so this keeps a pending row identical from one render to the next.
const messagesByEntry = new WeakMap<OutboxEntry, DisplayedMessage[]>();

function getCreatedMessages(entry: OutboxEntry, senderId: string): DisplayedMessage[] {
  const messages = messagesByEntry.get(entry) ?? createMessages(entry, senderId);
  messagesByEntry.set(entry, messages);
  return messages;
}

/** The server chooses the id of a conversation's opening notice, so that one matches by type. */
function isConfirmationOf(confirmed: Message, pending: DisplayedMessage): boolean {
  return pending.id === pending.pending?.clientId
    ? confirmed.systemEvent?.type === pending.systemEvent?.type
    : confirmed.id === pending.id;
}

function applyReaction(
  reactions: Reaction[],
  { emoji, isActive }: ReactionRequest,
  userId: string,
): Reaction[] {
  const hasEmoji = reactions.some((reaction) => reaction.emoji === emoji);
  return (hasEmoji ? reactions : [...reactions, { emoji, userIds: [] }])
    .map((reaction) => {
      const otherUserIds = reaction.userIds.filter((id) => id !== userId);
      const userIds = isActive ? [...otherUserIds, userId] : otherUserIds;
      return reaction.emoji === emoji ? { emoji, userIds } : reaction;
    })
    .filter((reaction) => reaction.userIds.length > 0);
}

function applyEntry(
  message: DisplayedMessage,
  { command, createdAt }: OutboxEntry,
  userId: string,
): DisplayedMessage {
  if (!('messageId' in command) || command.messageId !== message.id || message.deletedAt) {
    return message;
  }
  switch (command.type) {
    case 'editMessage':
      return { ...message, body: command.body, editedAt: createdAt };
    case 'deleteMessage':
      return {
        ...message,
        body: undefined,
        attachment: undefined,
        doc: undefined,
        replyTo: undefined,
        reactions: [],
        deletedAt: createdAt,
      };
    case 'setReaction':
      return { ...message, reactions: applyReaction(message.reactions, command.reaction, userId) };
    default:
      return message;
  }
}

/** Applies queued edits, deletions and reactions. Other messages keep their identity. */
export function applyPendingChanges(
  messages: DisplayedMessage[],
  entries: OutboxEntry[],
  userId: string,
): DisplayedMessage[] {
  const displayedEntries = entries.filter(isDisplayed);
  return messages.map((message) =>
    displayedEntries.reduce((current, entry) => applyEntry(current, entry, userId), message),
  );
}

/** Returns the messages that `entries` will add to a conversation after `confirmedMessages`. */
export function getUnsentMessages(
  conversationId: string,
  confirmedMessages: Message[],
  entries: OutboxEntry[],
  userId: string,
): DisplayedMessage[] {
  return entries
    .flatMap((entry) => getCreatedMessages(entry, userId))
    .filter(
      (message) =>
        message.conversationId === conversationId &&
        !confirmedMessages.some((confirmed) => isConfirmationOf(confirmed, message)),
    );
}
