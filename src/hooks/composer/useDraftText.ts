import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { selectConversationDraft } from '@/services/session/drafts';

/**
 * Returns a conversation's unsent text, trimmed, or an empty string. It follows changes only while
 * the caller's screen is focused, so a keystroke does not render the list behind a conversation.
 */
export function useDraftText(conversationId: string): string {
  const { drafts } = useUserServices();
  const isFocused = useIsFocused();
  const subscribeToDrafts = useCallback(
    (listener: () => void) => (isFocused ? drafts.subscribe(listener) : () => undefined),
    [drafts, isFocused],
  );
  return useSyncExternalStore(subscribeToDrafts, () =>
    selectConversationDraft(drafts.getState(), conversationId).text.trim(),
  );
}
