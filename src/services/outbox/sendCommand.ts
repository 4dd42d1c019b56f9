import type {
  BatonApi,
  ConversationSummary,
  ConversationWriteResult,
  Message,
  TaskWriteResult,
} from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import type { CacheContext } from '@/services/cache/CacheContext';
import { discardIfAccessLost } from '@/services/cache/Purge';
import type { ServerEvent } from '@/services/cache/ServerEvent';
import { buildFirstVersion } from '@/utils/docs/docMessages';

import type { Command, CommandType } from './commands';

type Response<Data> = Promise<{ data: Data }>;

function getNewMessageEvents(messages: Message[]): ServerEvent[] {
  return messages.map((payload) => ({ type: 'message:new', payload }));
}

async function getTaskEvents(
  conversationId: string,
  response: Response<TaskWriteResult>,
): Promise<ServerEvent[]> {
  const { task, messages } = (await response).data;
  return task
    ? [{ type: 'task:updated', payload: task }, ...getNewMessageEvents(messages)]
    : [{ type: 'conversation:removed', payload: { conversationId } }];
}

async function getConversationEvents(
  conversationId: string,
  response: Response<ConversationWriteResult>,
): Promise<ServerEvent[]> {
  const { state, messages } = (await response).data;
  return state
    ? [
        { type: 'summary:updated', payload: state.summary },
        { type: 'conversation:updated', payload: state.conversation },
        ...getNewMessageEvents(messages),
      ]
    : [{ type: 'conversation:removed', payload: { conversationId } }];
}

async function getSummaryEvents(response: Response<ConversationSummary>): Promise<ServerEvent[]> {
  return [{ type: 'summary:updated', payload: (await response).data }];
}

async function getMessageEvents(response: Response<Message>): Promise<ServerEvent[]> {
  return [{ type: 'message:state', payload: (await response).data }];
}

type CommandSenders = {
  [Type in CommandType]: (
    api: BatonApi,
    query: { clientId: string },
    command: Command<Type>,
  ) => Promise<ServerEvent[]>;
};

const commandSenders: CommandSenders = {
  createTask: (api, query, { workspaceId, conversationId, task }) =>
    getTaskEvents(
      conversationId,
      api.createTask({ query, path: { workspaceId }, body: { ...task, conversationId } }),
    ),
  updateTask: (api, query, { conversationId, taskId, update }) =>
    getTaskEvents(conversationId, api.updateTask({ query, path: { taskId }, body: update })),
  performTaskAction: (api, query, { conversationId, taskId, action }) =>
    getTaskEvents(conversationId, api.performTaskAction({ query, path: { taskId }, body: action })),
  addWatchers: (api, query, { conversationId, taskId, userIds }) =>
    getTaskEvents(conversationId, api.addWatchers({ query, path: { taskId }, body: { userIds } })),
  removeWatcher: (api, query, { conversationId, taskId, userId }) =>
    getTaskEvents(conversationId, api.removeWatcher({ query, path: { taskId, userId } })),
  rateTask: (api, query, { conversationId, taskId, rating }) =>
    getTaskEvents(conversationId, api.rateTask({ query, path: { taskId }, body: rating })),

  createDirectConversation: async (api, query, { workspaceId, userId }) => {
    const { data } = await api.createDirectConversation({
      query,
      path: { workspaceId },
      body: { userId },
    });
    return [{ type: 'conversations:loaded', payload: [data] }];
  },
  createGroup: (api, query, { workspaceId, conversationId: id, name, userIds }) =>
    getConversationEvents(
      id,
      api.createGroupConversation({ query, path: { workspaceId }, body: { id, name, userIds } }),
    ),
  renameGroup: (api, query, { conversationId, name }) =>
    getConversationEvents(
      conversationId,
      api.renameConversation({ query, path: { conversationId }, body: { name } }),
    ),
  addParticipants: (api, query, { conversationId, userIds }) =>
    getConversationEvents(
      conversationId,
      api.addParticipants({ query, path: { conversationId }, body: { userIds } }),
    ),
  removeParticipant: (api, query, { conversationId, userId }) =>
    getConversationEvents(
      conversationId,
      api.removeParticipant({ query, path: { conversationId, userId } }),
    ),
  updateConversationSettings: (api, query, { conversationId, settings }) =>
    getSummaryEvents(
      api.updateConversationSettings({ query, path: { conversationId }, body: settings }),
    ),
  markConversationRead: (api, query, { conversationId, lastReadAt }) =>
    getSummaryEvents(
      api.markConversationRead({ query, path: { conversationId }, body: { lastReadAt } }),
    ),
  setPinnedMessage: (api, query, { conversationId, message }) =>
    getConversationEvents(
      conversationId,
      api.setPinnedMessage({ query, path: { conversationId }, body: { messageId: message?.id } }),
    ),

  sendMessage: (api, query, { conversationId, messageId, body, replyTo }) =>
    getMessageEvents(
      api.sendMessage({
        query,
        path: { conversationId },
        body: { id: messageId, body, replyToMessageId: replyTo?.id },
      }),
    ),
  sendAttachment: (api, query, { conversationId, messageId, attachment, replyTo }) =>
    getMessageEvents(
      api.sendMessage({
        query,
        path: { conversationId },
        body: { id: messageId, attachmentId: attachment.id, replyToMessageId: replyTo?.id },
      }),
    ),
  forwardMessage: (api, query, { conversationId, messageId, source }) =>
    getMessageEvents(
      api.forwardMessage({
        query,
        path: { conversationId },
        body: { id: messageId, sourceMessageId: source.id },
      }),
    ),
  editMessage: (api, query, { messageId, body }) =>
    getMessageEvents(api.editMessage({ query, path: { messageId }, body: { body } })),
  deleteMessage: (api, query, { messageId }) =>
    getMessageEvents(api.deleteMessage({ query, path: { messageId } })),
  setReaction: (api, query, { messageId, reaction }) =>
    getMessageEvents(api.setReaction({ query, path: { messageId }, body: reaction })),
  setMessageSaved: (api, query, { messageId, isSaved }) =>
    getSummaryEvents(api.setMessageSaved({ query, path: { messageId }, body: { isSaved } })),

  sendDoc: async (api, query, { conversationId, messageId, doc, replyTo }) => {
    const { data: message } = await api.sendMessage({
      query,
      path: { conversationId },
      body: { id: messageId, doc, replyToMessageId: replyTo?.id },
    });
    // The response has no content. This first version never replaces a later one in the cache.
    return [
      { type: 'doc:updated', payload: buildFirstVersion({ ...doc, ...message.doc }, message) },
      { type: 'message:state', payload: message },
    ];
  },
  updateDoc: async (api, query, { doc, update }) => {
    const { data } = await api.updateDoc({ query, path: { docId: doc.id }, body: update });
    return [{ type: 'doc:updated', payload: data }];
  },

  markFeedRead: async (api, query, { workspaceId, request }) => {
    const { data } = await api.markFeedRead({ query, path: { workspaceId }, body: request });
    return [{ type: 'feed:read', payload: data }];
  },
};

/** Sends a command and applies its response to the cache. */
export async function sendCommand<Type extends CommandType>(
  cache: CacheContext,
  clientId: string,
  command: Command<Type> & { conversationId?: string },
): Promise<void> {
  const request = commandSenders[command.type](cache.api, { clientId }, command);
  const events = await discardIfAccessLost(cache.purges, command.conversationId, request);
  events?.forEach((event) => applyServerEvent(cache, event));
}
