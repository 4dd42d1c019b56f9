import { useEffect, useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';

import type { ScrollRequest } from './useMessageNavigation';

const highlightDurationMs = 1400;

/** Returns the id of the requested message until it has been displayed for a moment. */
export function useHighlightedMessageId(
  scrollRequest: ScrollRequest,
  isDisplayed: boolean,
): string | undefined {
  const { clock } = useDevice();
  const [expiredRequest, setExpiredRequest] = useState<ScrollRequest>();
  const isActive = scrollRequest.kind === 'message' && scrollRequest !== expiredRequest;

  useEffect(
    () =>
      isActive && isDisplayed
        ? clock.startTimer(() => setExpiredRequest(scrollRequest), highlightDurationMs)
        : undefined,
    [clock, scrollRequest, isActive, isDisplayed],
  );

  return isActive ? scrollRequest.messageId : undefined;
}
