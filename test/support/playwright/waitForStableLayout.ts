import type { Page } from '@playwright/test';

const limits = { stableFrameCount: 12, maximumFrameCount: 90 };

/**
 * Waits until fonts and images have loaded and the DOM has stopped changing. A page that changes
 * continuously, such as a running recorder, ends the wait after `maximumFrameCount` frames.
 */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async ({ stableFrameCount, maximumFrameCount }) => {
    let frameIndex = 0;
    let lastChangeFrameIndex = 0;
    const observer = new MutationObserver(() => {
      lastChangeFrameIndex = frameIndex;
    });
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });

    await document.fonts.ready;
    while (frameIndex < Math.min(lastChangeFrameIndex + stableFrameCount, maximumFrameCount)) {
      await new Promise(requestAnimationFrame);
      frameIndex += 1;
      if ([...document.images].some((image) => !image.complete)) {
        lastChangeFrameIndex = frameIndex;
      }
    }
    observer.disconnect();
  }, limits);
}
