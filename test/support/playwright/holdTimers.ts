import type { Page } from '@playwright/test';

/** Snackbars and banners last up to five seconds. Animations are shorter, and timeouts longer. */
const heldDelayRangeMs = { min: 3500, max: 5000 };

/** Stops the timers that end a snackbar or a banner, so that a capture of any duration shows it. */
export async function holdTimers(page: Page): Promise<void> {
  await page.evaluate(({ min, max }) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0, ...parameters: unknown[]) =>
        delayMs >= min && delayMs <= max ? 0 : startTimer(callback, delayMs, ...parameters),
    });
  }, heldDelayRangeMs);
}
