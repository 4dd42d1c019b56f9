import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';

import { getMessageList, scrollMessages } from './conversation';
import { expectAccessible, ruleSets } from './expectAccessible';
import { emulateFontScale, emulateInsets, smallPhone, standardPhone } from './phones';
import { waitForStableLayout } from './waitForStableLayout';

const outputDirectory = path.resolve(__dirname, '../../../screenshots');

/** Longer than any conversation. */
const endScrollDistanceDp = 1_000_000;

const variants = {
  light: { colorScheme: 'light', phone: standardPhone, fontScale: 1, ruleSet: ruleSets.wcag },
  // Only the colors differ from `light`, and the last two differ only in layout.
  dark: { colorScheme: 'dark', phone: standardPhone, fontScale: 1, ruleSet: ruleSets.contrast },
  small: { colorScheme: 'light', phone: smallPhone, fontScale: 1, ruleSet: null },
  'large-text': { colorScheme: 'light', phone: standardPhone, fontScale: 2, ruleSet: null },
} as const;

type VariantName = keyof typeof variants;
type Variant = (typeof variants)[VariantName];

/** The `metadata` of a Playwright project that runs test/screenshots. */
export interface CaptureSettings {
  variantNames: VariantName[];
  writesScreenshots: boolean;
  checksAccessibility: boolean;
}

/** Applies a change of size. A conversation that showed its latest message still does afterwards. */
async function changeLayout(page: Page, applyChange: () => Promise<void>) {
  const isAtLatestMessage = await getMessageList(page).evaluateAll((lists) =>
    lists.some(
      ({ clientHeight, scrollHeight, scrollTop }) =>
        clientHeight > 0 && scrollHeight - scrollTop - clientHeight <= 1,
    ),
  );
  await applyChange();
  await waitForStableLayout(page);
  if (isAtLatestMessage) {
    await scrollMessages(page, endScrollDistanceDp);
  }
}

async function applyVariant(page: Page, variant: Variant, previous: Variant) {
  const { colorScheme, phone, fontScale } = variant;
  if (colorScheme !== previous.colorScheme) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
  }
  if (phone !== previous.phone) {
    await changeLayout(page, async () => {
      // An open bottom sheet reads the insets only when its container is resized.
      await emulateInsets(page, phone.insets);
      await waitForStableLayout(page);
      await page.setViewportSize(phone.viewport);
    });
  }
  if (fontScale !== previous.fontScale) {
    await changeLayout(page, () => emulateFontScale(page, fontScale));
  }
}

/**
 * Shows the current state in each of the project's variants, and writes it to
 * screenshots/`name`.`variantName`.png or checks it with axe. It does not wait for requests: first
 * assert that the expected content is visible.
 */
export async function capture(page: Page, name: string): Promise<void> {
  const settings = test.info().project.metadata as CaptureSettings;
  // A reload clears the insets.
  await emulateInsets(page, standardPhone.insets);
  await waitForStableLayout(page);

  let previous: Variant = variants.light;
  for (const variantName of settings.variantNames) {
    const stateName = `${name}.${variantName}`;
    const variant = variants[variantName];
    await applyVariant(page, variant, previous);
    previous = variant;
    if (settings.writesScreenshots) {
      await page.screenshot({ path: path.join(outputDirectory, `${stateName}.png`) });
    }
    if (settings.checksAccessibility && variant.ruleSet) {
      await expectAccessible(page, stateName, variant.ruleSet);
    }
  }
  await applyVariant(page, variants.light, previous);
}

/** Waits until an element that contains `text` is visible, then captures. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await capture(page, name);
}
