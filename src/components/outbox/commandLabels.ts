import { docKinds } from '@/components/docs/docKinds';
import type { Command, CommandType } from '@/services/outbox/commands';

export const messageLabel = 'Message';

const labelsByType: Record<Exclude<CommandType, 'updateDoc'>, string | undefined> = {
  createTask: 'New task',
  updateTask: 'Task edit',
  performTaskAction: 'Task update',
  addWatchers: 'New watchers',
  removeWatcher: 'Watcher removal',
  rateTask: 'Rating',
  createDirectConversation: undefined,
  createGroup: 'New group',
  renameGroup: 'Group name',
  addParticipants: 'New group members',
  removeParticipant: 'Group member removal',
  updateConversationSettings: 'Chat setting',
  markConversationRead: undefined,
  setPinnedMessage: 'Pinned message',
  sendMessage: messageLabel,
  sendAttachment: messageLabel,
  forwardMessage: messageLabel,
  editMessage: 'Message edit',
  deleteMessage: 'Message deletion',
  setReaction: 'Reaction',
  setMessageSaved: 'Saved message',
  sendDoc: messageLabel,
  markFeedRead: undefined,
};

/** What the user calls `command`. One without a label is internal, and is never shown. */
export function getCommandLabel(command: Command): string | undefined {
  return command.type === 'updateDoc'
    ? `${docKinds[command.doc.kind].label} edit`
    : labelsByType[command.type];
}
