import { getUsedRows } from '@/utils/docs/cells';
import { formatTabSeparatedText } from '@/utils/docs/tabSeparatedText';

import type { Command } from './commands';

/** Returns the conversations that a command writes to or reads from. */
export function getConversationIds(command: Command): string[] {
  switch (command.type) {
    case 'markFeedRead':
      return [];
    case 'createTask':
      return command.task.card
        ? [command.conversationId, command.task.card.conversationId]
        : [command.conversationId];
    case 'forwardMessage':
      return [command.conversationId, command.source.conversationId];
    default:
      return [command.conversationId];
  }
}

/** Commands that share a queue are sent one at a time, in order. */
export function getQueueKeys(command: Command): string[] {
  switch (command.type) {
    case 'rateTask':
    case 'markConversationRead':
      return [`${command.type}:${command.conversationId}`];
    // The message's key makes the deletion of a canceled upload wait for its last request.
    case 'sendAttachment':
      return [`uploads:${command.conversationId}`, command.messageId];
    case 'deleteMessage':
      return [command.conversationId, command.messageId];
    default:
      return getConversationIds(command);
  }
}

export function getCreatedConversationId(command: Command): string | undefined {
  switch (command.type) {
    case 'createTask':
    case 'createDirectConversation':
    case 'createGroup':
      return command.conversationId;
    default:
      return undefined;
  }
}

export function getCommandDocId(command: Command): string | undefined {
  return 'doc' in command ? command.doc.id : undefined;
}

/** Reports whether `command` writes to a conversation or doc that `creation` creates. */
export function dependsOnCommand(command: Command, creation: Command): boolean {
  return creation.type === 'sendDoc'
    ? getCommandDocId(command) === creation.doc.id
    : 'conversationId' in command && command.conversationId === getCreatedConversationId(creation);
}

/** A new command replaces an unsent one that has the same key. */
export function getReplacementKey(command: Command): string | undefined {
  switch (command.type) {
    case 'rateTask':
    case 'markConversationRead':
      return `${command.type}:${command.conversationId}`;
    default:
      return undefined;
  }
}

/** Returns the text that the user would lose with the command, or an empty string. */
export function getTypedText(command: Command): string {
  switch (command.type) {
    case 'sendMessage':
    case 'editMessage':
      return command.body;
    case 'createTask':
      return [command.task.title, command.task.description].filter(Boolean).join('\n');
    case 'updateTask':
      return [command.update.title, command.update.description].filter(Boolean).join('\n');
    case 'performTaskAction':
      return command.action.reason ?? '';
    case 'rateTask':
      return command.rating.comment ?? '';
    case 'createGroup':
    case 'renameGroup':
      return command.name;
    case 'sendDoc':
      return formatTabSeparatedText(getUsedRows(command.doc.content.cells ?? {}));
    case 'updateDoc':
      return formatTabSeparatedText(getUsedRows(command.update.content?.cells ?? {}));
    default:
      return '';
  }
}

/** Reports whether removing the command would lose typed text, a file or a change of a doc. */
export function hasUserContent(command: Command): boolean {
  return command.type === 'sendAttachment' || 'doc' in command || getTypedText(command) !== '';
}

/** Returns the command that withdraws a discarded one, in case the server received it. */
export function getCompensation(command: Command): Command | undefined {
  switch (command.type) {
    case 'sendMessage':
    case 'sendAttachment':
    case 'sendDoc':
    case 'forwardMessage': {
      const { conversationId, messageId } = command;
      return { type: 'deleteMessage', conversationId, messageId };
    }
    case 'createTask': {
      const { conversationId, task } = command;
      return {
        type: 'performTaskAction',
        conversationId,
        taskId: task.id,
        action: { type: 'cancel' },
      };
    }
    default:
      return undefined;
  }
}
