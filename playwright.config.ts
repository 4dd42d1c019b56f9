import { defineConfig } from '@playwright/test';

import type { CaptureSettings } from './test/support/playwright/capture';
import { chromiumArguments } from './test/support/playwright/chromiumArguments';
import { findChromium } from './test/support/playwright/findChromium';
import { standardPhone } from './test/support/playwright/phones';
import { previewPort } from './test/support/playwright/ports';

export default defineConfig({
  globalSetup: './test/support/playwright/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: {
    command: `npx expo serve build/preview --port ${previewPort}`,
    port: previewPort,
  },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: standardPhone.viewport,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: chromiumArguments },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'benchmark', testDir: 'test/benchmark', workers: 1, timeout: 300_000 },
    {
      name: 'screenshots',
      metadata: {
        variantNames: ['light', 'dark', 'large-text', 'small'],
        writesScreenshots: true,
        checksAccessibility: false,
      } satisfies CaptureSettings,
      // A test captures up to eleven states, each in four variants.
      timeout: 360_000,
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
    {
      name: 'accessibility',
      metadata: {
        variantNames: ['light', 'dark'],
        writesScreenshots: false,
        checksAccessibility: true,
      } satisfies CaptureSettings,
      timeout: 360_000,
      testDir: 'test/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
