import type { Clock } from '@/services/device/DeviceServices';

export interface FakeClock extends Clock {
  /** Moves the time forward by `durationMs` and synchronously runs each timer at its due time. */
  advance: (durationMs: number) => void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Returns a clock that stays at `initialNow` until `advance` is called. */
export function createFakeClock(initialNow: Date | string | number): FakeClock {
  let now = new Date(initialNow).getTime();
  const timers = new Set<Timer>();

  function findNextTimer(latestDueAt: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueAt <= latestDueAt)
      .sort((first, second) => first.dueAt - second.dueAt)[0];
  }

  return {
    getNow: () => now,
    startTimer: (callback, delayMs) => {
      const timer = { dueAt: now + Math.max(delayMs, 0), callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advance: (durationMs) => {
      const endTime = now + durationMs;
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        now = timer.dueAt;
        timer.callback();
      }
      now = endTime;
    },
  };
}
