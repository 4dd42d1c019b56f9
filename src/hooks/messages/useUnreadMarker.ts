import { useState } from 'react';

import { useConversationSummary } from '@/hooks/chats/useConversation';
import {
  applyUnreadChange,
  type UnreadMarker,
  type UnreadState,
} from '@/utils/messages/unreadMarker';

import { useIsOnScreen } from './useIsOnScreen';

export function useUnreadMarker(conversationId: string): UnreadMarker | undefined {
  const summary = useConversationSummary(conversationId);
  const isOnScreen = useIsOnScreen();
  const [state, setState] = useState<UnreadState>({});
  if (summary && summary.unreadCount !== state.unreadCount) {
    setState(applyUnreadChange(state, { ...summary, isOnScreen }));
  }
  return state.marker;
}
