import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { getNextScrollZone } from '@/utils/messages/scrollZone';

import type { MessageNavigation } from './useMessageNavigation';
import { useScrollRequest } from './useScrollRequest';

/** FlashList 2.0.2 reapplies its initial position for 100 ms after the first layout. */
const initialScrollDurationMs = 120;
const drawDistanceDp = 500;

interface MessageListScroll {
  /** The list has the requested message, and accepts scroll commands. */
  isReady: boolean;
  /** Keeps the list from following a growing row, until the next scroll event. */
  holdPosition: () => void;
  listProps: Partial<FlashListProps<DisplayedMessage>>;
}

/**
 * Carries out the scroll requests of `navigation`, reports the scroll zone to it, and keeps the
 * end in view in the bottom zone. FlashList's `autoscrollToBottomThreshold` is not used: it stops
 * following when a message arrives during its animation, and it also follows "Read more".
 */
export function useMessageListScroll(
  listRef: RefObject<FlashListRef<DisplayedMessage> | null>,
  messages: DisplayedMessage[],
  { messageWindow, scrollRequest, scrollZone, setScrollZone }: MessageNavigation,
): MessageListScroll {
  const isAnimated = !useReducedMotion();
  const [phase, setPhase] = useState<'measuring' | 'positioning' | 'idle'>('measuring');
  const isReady = phase === 'idle' && !messageWindow.isAnchorLoading;
  const reachesEnd = !messageWindow.newer.hasMore;
  const previousOffsetRef = useRef(0);
  const previousContentRef = useRef({ widthDp: 0, heightDp: 0, rowCount: 0 });
  // Scrolling up measures more rows. That resizes the content, and must not scroll to the end.
  const isLeavingEndRef = useRef(false);
  const holdPosition = useCallback(() => {
    isLeavingEndRef.current = true;
  }, []);

  const foundIndex = messages.findIndex((message) => message.id === scrollRequest.messageId);
  const requestedIndex = foundIndex >= 0 ? foundIndex : undefined;
  const [initialScrollIndex] = useState(requestedIndex);

  useEffect(() => {
    if (phase === 'positioning') {
      // This waits for a timer of the library, so it cannot use the injected clock.
      const timer = setTimeout(() => setPhase('idle'), initialScrollDurationMs);
      return () => clearTimeout(timer);
    }
  }, [phase]);

  function updateScrollZone(isMovingAway: boolean): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const viewportHeightDp = list.getWindowSize().height;
    const contentHeightDp = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const distanceToEndDp = contentHeightDp - list.getAbsoluteLastScrollOffset() - viewportHeightDp;
    const metrics = { distanceToEndDp, isMovingAway };
    setScrollZone((zone) => (reachesEnd ? getNextScrollZone(zone, metrics) : 'far'));
  }

  const { jumpCountRef, cancelRepetition } = useScrollRequest(listRef, {
    scrollRequest,
    requestedIndex,
    isReady,
    onJumpEnd: () => updateScrollZone(true),
  });

  function handleResize({ canFollow, animated }: { canFollow: boolean; animated: boolean }): void {
    if (!isReady || jumpCountRef.current > 0) {
      return;
    }
    if (canFollow && scrollZone === 'bottom') {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated });
    } else {
      updateScrollZone(true);
    }
  }

  return {
    isReady,
    holdPosition,
    listProps: {
      initialScrollIndex,
      // The first frame mounts only the rows in view.
      drawDistance: phase === 'idle' ? drawDistanceDp : 0,
      maintainVisibleContentPosition: { startRenderingFromBottom: true },
      // The first layout lacks the rows above the initial one. This render adds them before paint.
      onCommitLayoutEffect: phase === 'measuring' ? () => setPhase('positioning') : undefined,
      onLoad: () => updateScrollZone(initialScrollIndex !== undefined),
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const endOffset = Math.floor(contentSize.height - layoutMeasurement.height);
        // When the content shrinks, the list lowers the offset without the user having scrolled.
        if (Math.round(contentSize.height - previousContentRef.current.heightDp) >= 0) {
          isLeavingEndRef.current =
            contentOffset.y < Math.min(previousOffsetRef.current, endOffset);
        }
        updateScrollZone(isLeavingEndRef.current);
        previousOffsetRef.current = contentOffset.y;
      },
      onScrollBeginDrag: cancelRepetition,
      onLayout: () => handleResize({ canFollow: true, animated: false }),
      onContentSizeChange: (widthDp, heightDp) => {
        const previous = previousContentRef.current;
        previousContentRef.current = { widthDp, heightDp, rowCount: messages.length };
        const canFollow =
          messages.length > previous.rowCount ||
          widthDp !== previous.widthDp ||
          !isLeavingEndRef.current;
        handleResize({ canFollow, animated: isAnimated });
      },
    },
  };
}
