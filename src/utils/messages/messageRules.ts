import type { Message } from '@/services/api/generated';

export function isTaskCard(message: Message): boolean {
  return message.systemEvent?.type === 'task_card';
}

/** A notice is a system message that is shown as a centered line. A task card has a bubble. */
export function isNotice(message: Message): boolean {
  return message.kind === 'system' && !isTaskCard(message);
}

export function hasReaction(message: Message, emoji: string, userId: string): boolean {
  return message.reactions.some(
    (reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId),
  );
}

export type MessageAction =
  | 'react'
  | 'makeTask'
  | 'reply'
  | 'edit'
  | 'copy'
  | 'forward'
  | 'pin'
  | 'save'
  | 'showReactions'
  | 'showInfo'
  | 'delete';

export function getAllowedActions(
  message: Message & { pending?: { failure?: unknown } },
  { userId, isReadOnly }: { userId: string; isReadOnly: boolean },
): Record<MessageAction, boolean> {
  const hasContent = !message.deletedAt && !isNotice(message);
  const isText = hasContent && message.kind === 'text';
  const isOwn = hasContent && message.senderId === userId;
  const isConfirmed = hasContent && !message.pending;
  return {
    react: isConfirmed && !isReadOnly,
    makeTask: isText,
    reply: isConfirmed && !isReadOnly,
    edit: isOwn && isText && !isReadOnly && !message.isForwarded && !message.pending?.failure,
    copy: isText,
    forward: isConfirmed && !isTaskCard(message),
    pin: isConfirmed && !isReadOnly,
    save: isConfirmed,
    showReactions: message.reactions.length > 0,
    showInfo: isOwn && isConfirmed,
    delete: isOwn && !isTaskCard(message),
  };
}
