import type { Clock } from './DeviceServices';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
