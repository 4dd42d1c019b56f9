import type { Conversation, Message, MessageResultPage } from '@/services/api/generated';

/** A message that is listed outside its conversation. */
export interface MessageResult {
  message: Message;
  conversation: Conversation;
}

export function getMessageResults({ messages, conversations }: MessageResultPage): MessageResult[] {
  return messages.flatMap((message) => {
    const conversation = conversations.find(({ id }) => id === message.conversationId);
    return conversation ? [{ message, conversation }] : [];
  });
}
