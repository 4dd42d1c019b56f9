import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { getErrorMessage } from '@/services/api/errorMessages';
import { latestRangeKey } from '@/services/cache/messageHistory';
import type { ScrollZone } from '@/utils/messages/scrollZone';
import type { UnreadMarker } from '@/utils/messages/unreadMarker';

import { useMessages, type MessageWindow } from './useMessages';
import { useUnreadMarker } from './useUnreadMarker';

/** Where the list is asked to scroll. Each request is a new object, also for the same message. */
export type ScrollRequest =
  | { kind: 'latest'; messageId?: undefined }
  | { kind: 'unread' | 'message'; messageId: string }
  /** The requested page did not load. `messageId` keeps the current range on screen. */
  | { kind: 'failed'; messageId?: string; error: Error };

export interface MessageNavigation {
  messageWindow: MessageWindow;
  unreadMarker: UnreadMarker | undefined;
  scrollRequest: ScrollRequest;
  /** The message of a `message` request, until `endHighlight` is called. */
  highlightedMessageId: string | undefined;
  /** Each request has its own function. */
  endHighlight: () => void;
  scrollZone: ScrollZone;
  setScrollZone: Dispatch<SetStateAction<ScrollZone>>;
  showMessage: (messageId: string) => void;
  /** Also removes the unread divider, since the user has answered or skipped its messages. */
  showLatest: () => void;
}

/** Decides which part of a conversation is shown: the target, the first unread or the latest. */
export function useMessageNavigation(
  conversationId: string,
  targetMessageId: string | undefined,
): MessageNavigation {
  const { showSnackbar } = useSnackbar();
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({ kind: 'latest' });
  const [scrollZone, setScrollZone] = useState<ScrollZone>('bottom');
  const messageWindow = useMessages(conversationId, scrollRequest.messageId);

  const { anchorError, rangeKey } = messageWindow;
  if (anchorError && scrollRequest.kind === 'unread') {
    setScrollRequest({ kind: 'latest' });
  } else if (anchorError && scrollRequest.kind === 'message') {
    const messageId = rangeKey === latestRangeKey ? undefined : rangeKey;
    setScrollRequest({ kind: 'failed', messageId, error: anchorError });
  }

  const [expiredRequest, setExpiredRequest] = useState<ScrollRequest>();
  const isHighlighting = scrollRequest.kind === 'message' && scrollRequest !== expiredRequest;
  const endHighlight = useCallback(() => setExpiredRequest(scrollRequest), [scrollRequest]);

  // Each missed message replaces the marker, so that following them stops at the divider.
  const { unreadMarker, clearUnreadMarker } = useUnreadMarker(conversationId);
  const [handledMarker, setHandledMarker] = useState<UnreadMarker>();
  if (unreadMarker && unreadMarker !== handledMarker) {
    setHandledMarker(unreadMarker);
    if (scrollZone === 'bottom' && !isHighlighting) {
      setScrollRequest({ kind: 'unread', messageId: unreadMarker.messageId });
    }
  }

  // Every navigation replaces `params`, so a second one to the same message is also noticed.
  const { params } = useRoute();
  const [handledParams, setHandledParams] = useState<object>();
  if (targetMessageId && params !== handledParams) {
    setHandledParams(params);
    setScrollRequest({ kind: 'message', messageId: targetMessageId });
  }

  useEffect(() => {
    if (scrollRequest.kind === 'failed') {
      showSnackbar({ message: getErrorMessage(scrollRequest.error) });
    }
  }, [scrollRequest, showSnackbar]);

  const showMessage = useCallback((messageId: string) => {
    void KeyboardController.dismiss();
    setScrollRequest({ kind: 'message', messageId });
  }, []);
  const showLatest = useCallback(() => {
    clearUnreadMarker();
    setScrollRequest({ kind: 'latest' });
  }, [clearUnreadMarker]);

  return {
    messageWindow,
    unreadMarker,
    scrollRequest,
    highlightedMessageId: isHighlighting ? scrollRequest.messageId : undefined,
    endHighlight,
    scrollZone,
    setScrollZone,
    showMessage,
    showLatest,
  };
}
