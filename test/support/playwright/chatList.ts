import type { Page } from '@playwright/test';

export function getChatRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export async function openChatsTab(page: Page) {
  await page.getByRole('tab', { name: 'Chats' }).click();
  return page;
}
