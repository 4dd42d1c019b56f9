import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import { expectAccessible, ruleSets } from './expectAccessible';
import { emulateFontScale, emulateInsets, smallPhone, standardPhone } from './phones';
import { waitForStableLayout } from './waitForStableLayout';

const outputDirectory = path.resolve(__dirname, '../../../screenshots');

const variants = {
  light: { colorScheme: 'light', phone: standardPhone, fontScale: 1, ruleSet: ruleSets.wcag },
  // Only the colors differ from `light`, and the last two differ only in layout.
  dark: { colorScheme: 'dark', phone: standardPhone, fontScale: 1, ruleSet: ruleSets.contrast },
  small: { colorScheme: 'light', phone: smallPhone, fontScale: 1, ruleSet: null },
  'large-text': { colorScheme: 'light', phone: standardPhone, fontScale: 2, ruleSet: null },
} as const;

type VariantName = keyof typeof variants;

/** The `metadata` of a Playwright project that runs test/screenshots. */
export interface CaptureSettings {
  variantNames: VariantName[];
  writesScreenshots: boolean;
  checksAccessibility: boolean;
}

async function applyVariant(page: Page, variantName: VariantName) {
  const { colorScheme, phone, fontScale } = variants[variantName];
  await page.emulateMedia({ colorScheme });
  // A reload clears the insets.
  await emulateInsets(page, phone.insets);
  if (page.viewportSize()?.width !== phone.viewport.width) {
    // An open bottom sheet reads the insets only when its container is resized.
    await waitForStableLayout(page);
    await page.setViewportSize(phone.viewport);
    await waitForStableLayout(page);
  }
  await emulateFontScale(page, fontScale);
  await waitForStableLayout(page);
}

/**
 * Shows the current state in each of the project's variants, and writes it to
 * screenshots/`name`.`variantName`.png or checks it with axe. It does not wait for requests: first
 * assert that the expected content is visible.
 */
export async function capture(page: Page, name: string): Promise<void> {
  const settings = test.info().project.metadata as CaptureSettings;
  for (const variantName of settings.variantNames) {
    const stateName = `${name}.${variantName}`;
    const { ruleSet } = variants[variantName];
    await applyVariant(page, variantName);
    if (settings.writesScreenshots) {
      await page.screenshot({ path: path.join(outputDirectory, `${stateName}.png`) });
    }
    if (settings.checksAccessibility && ruleSet) {
      await expectAccessible(page, stateName, ruleSet);
    }
  }
  await applyVariant(page, 'light');
}

/** Waits until an element that contains `text` is visible, then captures. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}
