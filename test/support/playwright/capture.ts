import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import { expectAccessible } from './expectAccessible';
import { emulateInsets, smallPhone, standardPhone } from './phones';
import { waitForStableLayout } from './waitForStableLayout';

const outputDirectory = path.resolve(__dirname, '../../../screenshots');

const defaultVariant = { suffix: 'light', colorScheme: 'light', phone: standardPhone } as const;
const variants = [
  defaultVariant,
  { suffix: 'dark', colorScheme: 'dark', phone: standardPhone },
  { suffix: 'small', colorScheme: 'light', phone: smallPhone },
] as const;

async function applyVariant(page: Page, { colorScheme, phone }: (typeof variants)[number]) {
  await page.emulateMedia({ colorScheme });
  if (page.viewportSize()?.width !== phone.viewport.width) {
    // An open bottom sheet reads the insets only when its container is resized.
    await emulateInsets(page, phone.insets);
    await waitForStableLayout(page);
    await page.setViewportSize(phone.viewport);
  }
  await waitForStableLayout(page);
}

/**
 * Writes the current state to screenshots/`name`.{light,dark,small}.png. In the `accessibility`
 * project it checks the same three variants instead. It does not wait for requests: first assert
 * that the expected content is visible.
 */
export async function capture(page: Page, name: string): Promise<void> {
  for (const variant of variants) {
    const stateName = `${name}.${variant.suffix}`;
    await applyVariant(page, variant);
    if (test.info().project.name === 'accessibility') {
      await expectAccessible(page, stateName);
    } else {
      await page.screenshot({ path: path.join(outputDirectory, `${stateName}.png`) });
    }
  }
  await applyVariant(page, defaultVariant);
}

/** Waits until an element that contains `text` is visible, then captures. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}
