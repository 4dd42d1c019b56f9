import { expect, type Page } from '@playwright/test';

import { getChatRow, openChatsTab } from './chatList';
import { getButton } from './locators';
import { waitForStableLayout } from './waitForStableLayout';

export function getMessageList(page: Page) {
  return page.getByTestId('message-list');
}

export function getMessage(page: Page, text: string | RegExp) {
  return getMessageList(page).getByText(text, { exact: true });
}

export async function openChat(page: Page, title: string) {
  await openChatsTab(page);
  await getChatRow(page, title).click();
  await expect(getMessageList(page)).toBeVisible();
  await waitForStableLayout(page);
  return page;
}

/** Scrolls the message list; a negative distance is towards older messages. */
export async function scrollMessages(page: Page, distanceDp: number) {
  await getMessageList(page).evaluate((list, distance) => (list.scrollTop += distance), distanceDp);
  await waitForStableLayout(page);
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await getButton(page, 'Send').click();
}
