import type { Locator, Page } from '@playwright/test';

import { waitForStableLayout } from './waitForStableLayout';

const maxFrameCount = 600;

/** Returns a function in the page that lists the visible, uncovered texts with `prefix`. */
function createTextFinder(page: Page) {
  return page.evaluateHandle(() => (prefix: string) => {
    const displayedTexts: { text: string; top: number }[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent!;
      const element = walker.currentNode.parentElement!;
      if (text.startsWith(prefix) && element.tagName !== 'TEXTAREA') {
        const { left, top, width, height } = element.getBoundingClientRect();
        const topmostElement = document.elementFromPoint(left + width / 2, top + height / 2);
        if (
          element.contains(topmostElement) &&
          element.checkVisibility({ opacityProperty: true })
        ) {
          displayedTexts.push({ text, top: Math.round(top) });
        }
      }
    }
    return displayedTexts.sort((first, second) => first.top - second.top);
  });
}

export async function findDisplayedTexts(page: Page, prefix: string) {
  await waitForStableLayout(page);
  return (await createTextFinder(page)).evaluate((findTexts, text) => findTexts(text), prefix);
}

/**
 * Clicks `control`, and waits for the first frame that displays a text with `prefix`. Returns the
 * time and the frames until the end of that frame, and its texts with `prefix`.
 */
export async function measureTap(control: Locator, prefix: string) {
  await control.waitFor();
  await waitForStableLayout(control.page());
  return control.evaluate(
    async (element: HTMLElement, options) => {
      if (options.findTexts(options.prefix).length > 0) {
        throw new Error(`the text is displayed before the tap: prefix=${options.prefix}`);
      }
      const startTime = performance.now();
      element.click();
      for (let frameCount = 1; frameCount <= options.maxFrameCount; frameCount += 1) {
        await new Promise(requestAnimationFrame);
        // This task follows the frame's paint, ahead of the page's timers and network callbacks.
        const frame = await scheduler.postTask(
          () => ({
            frameCount,
            durationMs: performance.now() - startTime,
            displayedTexts: options.findTexts(options.prefix),
          }),
          { priority: 'user-blocking' },
        );
        if (frame.displayedTexts.length > 0) {
          return frame;
        }
      }
      throw new Error(`no frame displayed the text: prefix=${options.prefix}`);
    },
    { prefix, maxFrameCount, findTexts: await createTextFinder(control.page()) },
  );
}
