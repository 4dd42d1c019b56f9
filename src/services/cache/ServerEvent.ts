import type {
  ConversationState,
  ConversationSummary,
  Doc,
  FeedItem,
  Member,
  Message,
  ServerEvents,
  Task,
  Workspace,
  WorkspaceDirectory,
} from '@/services/api/generated';

/** The socket events that change cached data. Responses to writes take the same form. */
export const socketEventTypes = [
  'message:new',
  'message:state',
  'task:updated',
  'feed:new',
  'feed:read',
  'doc:updated',
  'conversation:updated',
  'conversation:removed',
  'summary:updated',
  'participant:read',
  'member:updated',
  'profile:updated',
  'workspace:updated',
  'workspace:removed',
] as const satisfies (keyof ServerEvents)[];

/** The results of reads. They report no change, so they leave the counts alone. */
interface LoadEvents {
  'tasks:loaded': Task[];
  'summaries:loaded': ConversationSummary[];
  'conversations:loaded': ConversationState[];
  'messages:loaded': { conversationId: string; messages: Message[] };
  'docs:loaded': Doc[];
  'feed:loaded': FeedItem[];
  'members:loaded': { workspaceId: string; members: Member[] };
  'workspace:loaded': Workspace;
  'workspaces:loaded': WorkspaceDirectory;
}

type EventPayloads = Pick<ServerEvents, (typeof socketEventTypes)[number]> & LoadEvents;

export type ServerEvent = {
  [Type in keyof EventPayloads]: { type: Type; payload: EventPayloads[Type] };
}[keyof EventPayloads];
