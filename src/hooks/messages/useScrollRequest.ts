import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';

import type { ScrollRequest } from './useMessageNavigation';

/** The distance from either end at which the next page loads, in viewport heights. */
export const pagingThreshold = 1;
const maxCorrectionCount = 2;

interface ScrollRequestOptions {
  scrollRequest: ScrollRequest;
  /** The index of the requested message in the list's data. */
  requestedIndex: number | undefined;
  isReady: boolean;
  onJumpEnd: () => void;
}

interface JumpState {
  /** The number of running jumps. */
  jumpCountRef: RefObject<number>;
  /** Keeps the last jump from being repeated. */
  cancelRepetition: () => void;
}

/**
 * Scrolls the list for each request.
 *
 * A jump near the start of the list also loads the older page, and is repeated when that arrives:
 * FlashList does not hold the position while it jumps, and centering needs rows above the message.
 */
export function useScrollRequest(
  listRef: RefObject<FlashListRef<DisplayedMessage> | null>,
  { scrollRequest, requestedIndex, isReady, onJumpEnd }: ScrollRequestOptions,
): JumpState {
  const isMotionReduced = useReducedMotion();
  const appliedRequestRef = useRef<ScrollRequest>(undefined);
  const jumpCountRef = useRef(0);
  const isNearStartRef = useRef(false);
  /** Increases with each jump and each drag, which ends the corrections of earlier jumps. */
  const movementIdRef = useRef(0);

  async function jumpToIndex(
    index: number,
    viewPosition: number,
    animated: boolean,
  ): Promise<void> {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const movementId = ++movementIdRef.current;
    jumpCountRef.current += 1;
    // Rows that are first measured during a jump move its target.
    for (let jumpIndex = 0; jumpIndex <= maxCorrectionCount; jumpIndex += 1) {
      const targetOffset = list.getLayout(index)?.y;
      await list.scrollToIndex({ index, viewPosition, animated: animated && jumpIndex === 0 });
      if (movementId !== movementIdRef.current || list.getLayout(index)?.y === targetOffset) {
        break;
      }
    }
    jumpCountRef.current -= 1;
    const { y = 0 } = list.getLayout(index) ?? {};
    isNearStartRef.current = y < list.getWindowSize().height * (pagingThreshold + viewPosition);
    onJumpEnd();
  }

  const applyScrollRequest = useEffectEvent(() => {
    const animated = !isMotionReduced && scrollRequest !== appliedRequestRef.current;
    appliedRequestRef.current = scrollRequest;
    if (scrollRequest.kind === 'latest') {
      listRef.current?.scrollToEnd({ animated });
    } else if (scrollRequest.kind !== 'failed' && requestedIndex !== undefined) {
      void jumpToIndex(requestedIndex, scrollRequest.kind === 'message' ? 0.5 : 0, animated);
    }
  });

  useEffect(() => {
    const isNewRequest = scrollRequest !== appliedRequestRef.current;
    if (isReady && (isNewRequest || jumpCountRef.current > 0 || isNearStartRef.current)) {
      // By the next frame, the scroll view has the size of the rows that were just added.
      const frame = requestAnimationFrame(() => applyScrollRequest());
      return () => cancelAnimationFrame(frame);
    }
  }, [isReady, scrollRequest, requestedIndex]);

  return {
    jumpCountRef,
    cancelRepetition: () => {
      isNearStartRef.current = false;
      movementIdRef.current += 1;
    },
  };
}
