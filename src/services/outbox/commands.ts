import type {
  Attachment,
  ConversationSettings,
  DocRequest,
  DocUpdate,
  FeedReadRequest,
  Message,
  MessageQuote,
  RatingRequest,
  ReactionRequest,
  TaskAction,
  TaskRequest,
  TaskUpdate,
} from '@/services/api/generated';
import type { RequestFailure } from '@/services/api/requestFailure';

interface ConversationTarget {
  conversationId: string;
}

interface TaskTarget extends ConversationTarget {
  taskId: string;
}

interface MessageTarget extends ConversationTarget {
  messageId: string;
}

/** Commands are stored on the phone. Changing a shape needs a migration in `outboxStorage.ts`. */
interface CommandPayloads {
  createTask: ConversationTarget & {
    workspaceId: string;
    task: Omit<TaskRequest, 'conversationId'>;
  };
  updateTask: TaskTarget & { update: TaskUpdate };
  performTaskAction: TaskTarget & { action: TaskAction };
  addWatchers: TaskTarget & { userIds: string[] };
  removeWatcher: TaskTarget & { userId: string };
  rateTask: TaskTarget & { rating: RatingRequest };

  createDirectConversation: ConversationTarget & { workspaceId: string; userId: string };
  createGroup: ConversationTarget & { workspaceId: string; name: string; userIds: string[] };
  renameGroup: ConversationTarget & { name: string };
  addParticipants: ConversationTarget & { userIds: string[] };
  removeParticipant: ConversationTarget & { userId: string };
  updateConversationSettings: ConversationTarget & { settings: ConversationSettings };
  markConversationRead: ConversationTarget & { lastReadAt: string };
  setPinnedMessage: ConversationTarget & { message?: Message };

  sendMessage: MessageTarget & { body: string; replyTo?: MessageQuote };
  /** `AttachmentFiles` holds the content of `attachment` and `poster` under their ids. */
  sendAttachment: MessageTarget & {
    kind: 'voice' | 'video' | 'file';
    attachment: Attachment;
    poster?: Attachment;
    replyTo?: MessageQuote;
  };
  forwardMessage: MessageTarget & { source: Message };
  editMessage: MessageTarget & { body: string };
  deleteMessage: MessageTarget;
  setReaction: MessageTarget & { reaction: ReactionRequest };
  setMessageSaved: MessageTarget & { isSaved: boolean };

  sendDoc: MessageTarget & { doc: DocRequest; replyTo?: MessageQuote };
  /** The kind and title let a refused save be sent as a new doc, even after the old one is gone. */
  updateDoc: ConversationTarget & { doc: Omit<DocRequest, 'content'>; update: DocUpdate };

  markFeedRead: { workspaceId: string; request: FeedReadRequest };
}

export type CommandType = keyof CommandPayloads;

export type Command<Type extends CommandType = CommandType> = {
  [Key in Type]: { type: Key } & CommandPayloads[Key];
}[Type];

export interface OutboxEntry<Type extends CommandType = CommandType> {
  clientId: string;
  /** The position in the outbox. */
  sequence: number;
  createdAt: string;
  command: Command<Type>;
  /** How often sending has started. Above 0, the server may have the command. */
  attemptCount: number;
  /** Epoch milliseconds before which the command is not sent for the first time. */
  notBefore?: number;
  /** Why the last attempt failed. A refusal waits for the user; anything else is retried. */
  failure?: RequestFailure;
  /** Undoes a discarded command that may never have arrived, so a refusal is expected. */
  isCompensation?: boolean;
  /** Epoch milliseconds of the next attempt. Not restored after a restart. */
  retryAt?: number;
  /** The user is still changing the command. Not restored after a restart. */
  isHeld?: boolean;
}

export function hasCommandType<Type extends CommandType>(
  entry: OutboxEntry,
  type: Type,
): entry is OutboxEntry & OutboxEntry<Type> {
  return entry.command.type === type;
}
