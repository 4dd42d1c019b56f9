import type { Page } from '@playwright/test';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Delivers a `baton://` URL to the running app. */
export async function openLink(page: Page, url: string) {
  await page.evaluate((link) => {
    location.hash = `link=${link}`;
  }, url);
}

export async function openProfile(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  return page;
}

export async function openWorkspaceSettings(page: Page) {
  await openProfile(page);
  await page.getByRole('button', { name: /^Workspace settings/ }).click();
  return page;
}
