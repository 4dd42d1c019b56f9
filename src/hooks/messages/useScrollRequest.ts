import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';

import type { ScrollRequest } from './useMessageNavigation';

interface ScrollRequestOptions {
  scrollRequest: ScrollRequest;
  /** The index of the requested message in the list's data. */
  requestedIndex: number | undefined;
  isReady: boolean;
  /** The content offset of the last scroll event. */
  offsetRef: RefObject<number>;
  onJumpEnd: () => void;
}

/**
 * Scrolls the list for each request, and returns a ref to the number of running jumps.
 *
 * A jump near the start of the list also loads the older page, and is repeated when that arrives
 * in two cases: FlashList does not hold the position while it jumps, and a message with too few
 * rows above it could not be centered.
 */
export function useScrollRequest(
  listRef: RefObject<FlashListRef<DisplayedMessage> | null>,
  { scrollRequest, requestedIndex, isReady, offsetRef, onJumpEnd }: ScrollRequestOptions,
): RefObject<number> {
  const isMotionReduced = useReducedMotion();
  const appliedRequestRef = useRef<ScrollRequest>(undefined);
  const jumpCountRef = useRef(0);
  const isClampedRef = useRef(false);

  async function jumpToIndex(
    index: number,
    viewPosition: number,
    animated: boolean,
  ): Promise<void> {
    const list = listRef.current;
    if (!list) {
      return;
    }
    jumpCountRef.current += 1;
    await list.scrollToIndex({ index, viewPosition, animated });
    jumpCountRef.current -= 1;
    const { y = 0, height = 0 } = list.getLayout(index) ?? {};
    isClampedRef.current = y < (list.getWindowSize().height - height) * viewPosition;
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
    const isStillClamped = isClampedRef.current && offsetRef.current <= 0;
    if (isReady && (isNewRequest || jumpCountRef.current > 0 || isStillClamped)) {
      // By the next frame, the scroll view has the size of the rows that were just added.
      const frame = requestAnimationFrame(() => applyScrollRequest());
      return () => cancelAnimationFrame(frame);
    }
  }, [isReady, scrollRequest, requestedIndex, offsetRef]);

  return jumpCountRef;
}
