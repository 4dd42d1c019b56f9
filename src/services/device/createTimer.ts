import type { Clock, Unsubscribe } from './DeviceServices';

export interface Timer {
  /** Replaces the callback that is scheduled, if any. */
  start: (callback: () => void, delayMs: number) => void;
  cancel: () => void;
}

export function createTimer(clock: Clock): Timer {
  let cancelScheduled: Unsubscribe | undefined;
  return {
    start: (callback, delayMs) => {
      cancelScheduled?.();
      cancelScheduled = clock.startTimer(callback, delayMs);
    },
    cancel: () => cancelScheduled?.(),
  };
}
