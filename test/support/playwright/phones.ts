import type { CDPSession, Page, ViewportSize } from '@playwright/test';

interface Phone {
  viewport: ViewportSize;
  /** The heights of the status bar and the home indicator. */
  insets: { top: number; bottom: number };
}

export const standardPhone: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const smallPhone: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

// Chromium keeps an override only while the session that set it is attached.
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function emulateInsets(page: Page, insets: Phone['insets']): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Sets the phone's text size. The preview reads it from the root font size on each resize. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(
    (fontSize) => {
      const { style } = document.documentElement;
      if (style.fontSize !== fontSize) {
        style.fontSize = fontSize;
        window.visualViewport?.dispatchEvent(new Event('resize'));
      }
    },
    `${fontScale * 100}%`,
  );
}
