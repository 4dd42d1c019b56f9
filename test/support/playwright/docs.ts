import type { Page } from '@playwright/test';

import { getButton } from './locators';

export function getWhiteboard(page: Page) {
  return page.getByRole('img', { name: /^Whiteboard with/ });
}

export async function tapButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export async function selectCell(page: Page, cellName: string) {
  await page.getByLabel(new RegExp(`^${cellName}, `)).click();
}

/** Pastes into the focused input, through the system clipboard. */
export async function pasteText(page: Page, text: string) {
  await page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await page.keyboard.press('ControlOrMeta+V');
}
