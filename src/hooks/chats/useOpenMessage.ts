import { useStackNavigation } from '@/navigation/routes';
import type { MessageResult } from '@/utils/chats/messageResults';

/** The returned function opens a chat, or the task that the chat belongs to, at a message. */
export function useOpenMessage(): (result: MessageResult) => void {
  const navigation = useStackNavigation();
  return ({ message: { id: messageId, conversationId }, conversation: { taskId } }) => {
    if (taskId) {
      navigation.navigate('Task', { taskId, messageId }, { pop: true });
    } else {
      navigation.navigate('Conversation', { conversationId, messageId }, { pop: true });
    }
  };
}
