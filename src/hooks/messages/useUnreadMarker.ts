import { useCallback, useState } from 'react';

import { useConversationSummary } from '@/hooks/chats/useConversation';
import {
  applyUnreadChange,
  type UnreadMarker,
  type UnreadState,
} from '@/utils/messages/unreadMarker';

import { useIsOnScreen } from './useIsOnScreen';

interface UnreadMarkerControls {
  unreadMarker: UnreadMarker | undefined;
  clearUnreadMarker: () => void;
}

export function useUnreadMarker(conversationId: string): UnreadMarkerControls {
  const summary = useConversationSummary(conversationId);
  const isOnScreen = useIsOnScreen();
  const [state, setState] = useState<UnreadState>({});
  if (summary && summary.unreadCount !== state.unreadCount) {
    setState(applyUnreadChange(state, { ...summary, isOnScreen }));
  }
  const clearUnreadMarker = useCallback(() => setState(({ unreadCount }) => ({ unreadCount })), []);
  return { unreadMarker: state.marker, clearUnreadMarker };
}
