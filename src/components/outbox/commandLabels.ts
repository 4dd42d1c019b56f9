import type { CommandType } from '@/services/outbox/commands';

/** What the user calls each command. One without a label is internal, and is never shown. */
export const commandLabels: Record<CommandType, string | undefined> = {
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
  sendMessage: 'Message',
  sendAttachment: 'Message',
  forwardMessage: 'Message',
  editMessage: 'Message edit',
  deleteMessage: 'Message deletion',
  setReaction: 'Reaction',
  setMessageSaved: 'Saved message',
  sendDoc: 'Message',
  updateDoc: 'Whiteboard or sheet edit',
  markFeedRead: undefined,
};
