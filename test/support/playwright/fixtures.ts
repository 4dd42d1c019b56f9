import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { TestUser } from '../apiFactories';
import { startTestServer } from '../testServer';
import { logInDemoUser, type DemoUserName } from './logInDemoUser';
import { emulateInsets, standardPhone } from './phones';
import { getApiPort } from './ports';
import { storeBrowserSession } from './storeBrowserSession';

export { expect };

interface OpenAppOptions {
  /** The user who is signed in. Without one, the app opens on Sign in. */
  user?: TestUser | DemoUserName;
  /** The device's timezone. The default is the user's, or else Europe/Berlin. */
  timezone?: string;
  /** The time at which the device's clock starts. The server keeps the real time. */
  now?: string | number;
  /** The `baton://` URL that launches the app. */
  link?: string;
  /** Each frame that the app's socket receives is appended to this array. */
  socketFrames?: string[];
}

interface Fixtures {
  /** `test.use({ hasDemoContent: false })` starts the server on an empty database. */
  hasDemoContent: boolean;
  /**
   * Whether the app's push token reaches the server. By default it does not, because a banner
   * repeats the text of a message and covers the header at a moment that no test controls.
   */
  hasNotifications: boolean;
  /** The address of this test's own server and database. It is also in `TEST_API_URL`. */
  apiUrl: string;
  /** Each call opens the app on another phone. A console error or warning fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

function collectConsoleErrors(context: BrowserContext, consoleErrors: string[]) {
  context.on('weberror', (event) => consoleErrors.push(String(event.error().stack)));
  context.on('console', (message) => {
    // Chromium itself logs each refused or offline request.
    const isRequestFailure = /^(Failed to load resource|WebSocket connection to)/.test(
      message.text(),
    );
    if (['error', 'warning'].includes(message.type()) && !isRequestFailure) {
      consoleErrors.push(message.text());
    }
  });
}

function collectSocketFrames(page: Page, frames: string[]) {
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
}

export const test = base.extend<Fixtures>({
  hasDemoContent: [true, { option: true }],
  hasNotifications: [false, { option: true }],

  apiUrl: [
    async ({ hasDemoContent }, provideFixture, { parallelIndex }) => {
      const server = await startTestServer({
        port: getApiPort(parallelIndex),
        hasDemoContent,
        logFileName: `playwright-server-${parallelIndex}.log`,
      });
      process.env.TEST_API_URL = server.url;
      await provideFixture(server.url);
      await server.stop();
    },
    { auto: true },
  ],

  openApp: async ({ browser, apiUrl, hasNotifications }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provideFixture(async ({ user: userOrName, timezone, now, link, socketFrames } = {}) => {
      const user = typeof userOrName === 'string' ? await logInDemoUser(userOrName) : userOrName;
      const timezoneId = timezone ?? user?.timezone ?? 'Europe/Berlin';
      const context = await browser.newContext({ timezoneId });
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      if (!hasNotifications) {
        await context.route(/\/me\/push-token/, (route) => route.fulfill({ status: 204 }));
      }
      if (now) {
        await context.clock.setSystemTime(now);
      }
      const page = await context.newPage();
      await emulateInsets(page, standardPhone.insets);
      if (user) {
        await storeBrowserSession(page, user);
      }
      if (socketFrames) {
        collectSocketFrames(page, socketFrames);
      }
      await page.goto(`/?api=${apiUrl}${link ? `#link=${link}` : ''}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors, 'console errors and warnings').toEqual([]);
  },
});
