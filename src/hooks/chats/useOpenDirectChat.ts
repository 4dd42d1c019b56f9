import { useStackNavigation } from '@/navigation/routes';

import { useEnsureDirectChat } from './useEnsureDirectChat';

/** The returned function opens the chat with a member, or returns to it if it is in the stack. */
export function useOpenDirectChat(): (userId: string) => void {
  const navigation = useStackNavigation();
  const ensureDirectChat = useEnsureDirectChat();
  return (userId) =>
    navigation.navigate(
      'Conversation',
      { conversationId: ensureDirectChat(userId) },
      { pop: true },
    );
}
