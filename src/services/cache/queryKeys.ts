import type { ConversationFilter, SharedItemCategory, TaskFilter } from '@/services/api/generated';

/** The first element of a key decides how `cacheSnapshot.ts` persists its data. */
export const queryKeys = {
  profile: ['profile'],
  pushRegistration: ['transient', 'pushRegistration'],
  accessCheck: ['transient', 'accessCheck'],
  workspaces: ['workspaces'],
  members: (workspaceId: string) => ['members', workspaceId],
  invitations: (workspaceId: string) => ['transient', workspaceId, 'invitations'],
  counts: (workspaceId: string) => ['counts', workspaceId],
  ratings: (workspaceId: string) => ['ratings', workspaceId],

  taskList: (workspaceId: string, filter: TaskFilter) => ['list', workspaceId, 'tasks', filter],
  taskSearch: (workspaceId: string, query: string) => ['transient', workspaceId, 'tasks', query],
  chatList: (workspaceId: string, filter: ConversationFilter) => [
    'list',
    workspaceId,
    'chats',
    filter,
  ],
  chatSearch: (workspaceId: string, query: string) => ['transient', workspaceId, 'chats', query],
  sharedTasks: (workspaceId: string, userId: string) => [
    'transient',
    workspaceId,
    'sharedTasks',
    userId,
  ],
  feedList: (workspaceId: string) => ['list', workspaceId, 'feed'],

  histories: ['history'],
  history: (conversationId: string) => ['history', conversationId],
  taskRequest: (taskId: string) => ['transient', taskId, 'task'],
  docRequest: (docId: string) => ['transient', docId, 'doc'],
  conversationRequest: (conversationId: string) => ['transient', conversationId, 'conversation'],
  rangeRequest: (conversationId: string, anchorId: string) => [
    'transient',
    conversationId,
    'range',
    anchorId,
  ],
  /** The prefix of every query that holds copies of messages: search, saved and shared items. */
  messageResults: ['transient', 'messageResults'],
  messageSearch: (workspaceId: string, criteria: { query: string; conversationId?: string }) => [
    'transient',
    'messageResults',
    workspaceId,
    'search',
    criteria,
  ],
  savedMessages: (workspaceId: string) => ['transient', 'messageResults', workspaceId, 'saved'],
  sharedItems: (conversationId: string, category: SharedItemCategory) => [
    'transient',
    'messageResults',
    conversationId,
    category,
  ],
  imageUris: ['transient', 'imageUri'],
  imageUri: (attachmentId: string) => ['transient', 'imageUri', attachmentId],
} as const;
