import type { ConversationSettings } from '../../src/services/api/generated';
import { createWriteQuery, type TestUser } from './apiFactories';

export async function getConversationState(viewer: TestUser, conversationId: string) {
  return (await viewer.api.getConversation({ path: { conversationId } })).data;
}

export async function listChats({ api, workspaceId }: TestUser) {
  return (await api.listConversations({ path: { workspaceId } })).data.conversations;
}

export async function updateChatSettings(
  user: TestUser,
  conversationId: string,
  settings: ConversationSettings,
) {
  await user.api.updateConversationSettings({
    path: { conversationId },
    query: createWriteQuery(),
    body: settings,
  });
}

export async function removeParticipant(actor: TestUser, conversationId: string, user: TestUser) {
  await actor.api.removeParticipant({
    path: { conversationId, userId: user.id },
    query: createWriteQuery(),
  });
}

export async function saveMessage(user: TestUser, messageId: string) {
  await user.api.setMessageSaved({
    path: { messageId },
    query: createWriteQuery(),
    body: { isSaved: true },
  });
}
