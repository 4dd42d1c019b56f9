import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { selectConversationDraft } from '@/services/session/drafts';

/**
 * Returns a conversation's unsent text, trimmed, or an empty string. It follows changes only while
 * the caller's screen is focused, so a keystroke does not render the list behind a conversation.
 */
export function useDraftText(conversationId: string): string {
  const { drafts } = useUserServices();
  // `useIsFocused` would render every row of the list whenever a conversation opens.
  const navigation = useNavigation();
  const subscribeToDrafts = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromDrafts = drafts.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromDrafts();
      };
    },
    [drafts, navigation],
  );
  return useSyncExternalStore(subscribeToDrafts, () =>
    selectConversationDraft(drafts.getState(), conversationId).text.trim(),
  );
}
