import type { Page } from '@playwright/test';

/** The delays of the app's timers, by what they do. */
const delayRangesMs = {
  longPress: { min: 200, max: 600 },
  highlightEnd: { min: 1400, max: 1400 },
  /** The end of a snackbar, a banner, an undo window or a typing indicator. */
  noticeEnd: { min: 3500, max: 5000 },
};

/**
 * Keeps the timers of `kind` that start from now on from firing, so that a state lasts however slow
 * the machine is. After the returned function is called, each fires within its own delay.
 */
export async function holdTimers(page: Page, kind: keyof typeof delayRangesMs = 'noticeEnd') {
  const stateHandle = await page.evaluateHandle(({ min, max }) => {
    const state = { isHeld: true };
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0, ...parameters: []) => {
        if (!state.isHeld || delayMs < min || delayMs > max) {
          return startTimer(callback, delayMs, ...parameters);
        }
        // `clearTimeout` also cancels an interval.
        const timerId = window.setInterval(() => {
          if (!state.isHeld) {
            clearInterval(timerId);
            callback(...parameters);
          }
        }, delayMs);
        return timerId;
      },
    });
    return state;
  }, delayRangesMs[kind]);
  return () => stateHandle.evaluate((state) => void Object.assign(state, { isHeld: false }));
}
