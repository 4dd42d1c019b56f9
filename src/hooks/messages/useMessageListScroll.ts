import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { bottomZoneRatio, getNextScrollZone } from '@/utils/messages/scrollZone';

import type { MessageNavigation } from './useMessageNavigation';

/** FlashList 2.0.2 reapplies its initial position for 100 ms after the first layout. */
const initialScrollDurationMs = 120;
const disabledThreshold = -1;

interface MessageListScroll {
  /** The list has the requested message, and accepts scroll commands. */
  isReady: boolean;
  listProps: Partial<FlashListProps<DisplayedMessage>>;
}

/** Carries out the scroll requests of `navigation`, and reports the scroll zone to it. */
export function useMessageListScroll(
  listRef: RefObject<FlashListRef<DisplayedMessage> | null>,
  messages: DisplayedMessage[],
  { messageWindow, scrollRequest, setScrollZone }: MessageNavigation,
): MessageListScroll {
  const isAnimated = !useReducedMotion();
  const [phase, setPhase] = useState<'measuring' | 'positioning' | 'idle'>('measuring');
  const isReady = phase === 'idle' && !messageWindow.isAnchorLoading;
  const reachesEnd = !messageWindow.newer.hasMore;
  const previousOffsetRef = useRef(0);

  function findRequestedIndex(): number | undefined {
    const index = messages.findIndex((message) => message.id === scrollRequest.messageId);
    return index >= 0 ? index : undefined;
  }
  const [initialScrollIndex] = useState(findRequestedIndex);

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
    const metrics = { distanceToEndDp, viewportHeightDp, isMovingAway };
    setScrollZone((zone) => (reachesEnd ? getNextScrollZone(zone, metrics) : 'far'));
  }

  const applyScrollRequest = useEffectEvent(() => {
    const index = findRequestedIndex();
    if (scrollRequest.kind === 'latest') {
      listRef.current?.scrollToEnd({ animated: isAnimated });
    } else if (scrollRequest.kind !== 'failed' && index !== undefined) {
      const viewPosition = scrollRequest.kind === 'message' ? 0.5 : 0;
      void listRef.current
        ?.scrollToIndex({ index, viewPosition, animated: isAnimated })
        .then(() => updateScrollZone(true));
    }
  });

  useEffect(() => {
    if (isReady) {
      // FlashList follows new messages in the next frame. This runs after it, and overrides it.
      const frame = requestAnimationFrame(() => applyScrollRequest());
      return () => cancelAnimationFrame(frame);
    }
  }, [isReady, scrollRequest]);

  return {
    isReady,
    listProps: {
      initialScrollIndex,
      maintainVisibleContentPosition: {
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: reachesEnd ? bottomZoneRatio : disabledThreshold,
        animateAutoScrollToBottom: isAnimated,
      },
      onLoad: () => {
        setPhase('positioning');
        updateScrollZone(initialScrollIndex !== undefined);
      },
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        updateScrollZone(contentOffset.y < previousOffsetRef.current);
        previousOffsetRef.current = contentOffset.y;
      },
    },
  };
}
