import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import { getButton } from './locators';
import { startTouch } from './gestures';

export const imagePath = path.resolve(__dirname, '../../../assets/icon.png');

type Files = Parameters<Locator['setInputFiles']>[0];

export function buildPdf(name: string, content: Buffer) {
  return { name, mimeType: 'application/pdf', buffer: content };
}

/** Taps the named buttons in order, and answers the file chooser that the last one opens. */
export async function chooseFiles(page: Page, buttonNames: string[], files: Files) {
  const chooser = page.waitForEvent('filechooser', { timeout: 0 });
  for (const name of buttonNames) {
    await getButton(page, name).click();
  }
  await (await chooser).setFiles(files);
}

/** Holds the voice button until a second is recorded. */
export async function holdVoiceButton(page: Page) {
  const touch = await startTouch(getButton(page, 'Record voice message'));
  await expect(page.getByRole('timer')).toHaveText(/[1-9]/);
  return touch;
}

export function denyPermissions(page: Page, names: string[]) {
  return page.evaluate((value) => sessionStorage.setItem('deniedPermissions', value), names.join());
}
