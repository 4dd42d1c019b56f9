import { useEffect } from 'react';

import { useDevice } from '@/services/device/DeviceContext';

import type { MessageNavigation } from './useMessageNavigation';

const highlightDurationMs = 1400;

/** Ends the highlight once its message has been displayed for `highlightDurationMs`. */
export function useHighlightTimeout(
  { highlightedMessageId, endHighlight }: MessageNavigation,
  isDisplayed: boolean,
): void {
  const { clock } = useDevice();
  const isRunning = isDisplayed && highlightedMessageId !== undefined;

  useEffect(
    () => (isRunning ? clock.startTimer(endHighlight, highlightDurationMs) : undefined),
    [clock, endHighlight, isRunning],
  );
}
