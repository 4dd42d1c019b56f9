import type { Page } from '@playwright/test';

import { capture } from '../support/playwright/capture';
import { getChatRow, openChatsTab } from '../support/playwright/chatList';
import { expect, test } from '../support/playwright/fixtures';
import { getButton } from '../support/playwright/locators';

async function openChat(page: Page, title: string) {
  await openChatsTab(page);
  await getChatRow(page, title).click();
  return page.getByRole('textbox', { name: 'Message' });
}

test('task mode', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  const input = await openChat(page, 'Marcus Reed');
  await expect(input).toBeVisible();
  await capture(page, 'composer-empty');

  await getButton(page, 'Task mode').click();
  await capture(page, 'composer-task-mode-empty');
  await input.fill('Review the deck tomorrow 6pm');
  await capture(page, 'composer-task-mode');

  await getButton(page, /^Deadline: /).click();
  await expect(page.getByRole('radio', { name: /^Tomorrow/ })).toBeChecked();
  await capture(page, 'composer-deadline-menu');
  await page.getByRole('radio', { name: /Monday/ }).click();
  await expect(input).toHaveValue('Review the deck');

  await getButton(page, 'Back').click();
  await openChat(page, 'Launch team');
  await getButton(page, 'Task mode').click();
  await input.pressSequentially('@');
  await expect(getButton(page, 'Mention Marcus Reed')).toBeVisible();
  await capture(page, 'composer-mentions');
  await getButton(page, 'Mention Yuki Sato').click();
  await page.keyboard.insertText('Translate the press kit with @Tom by Friday 5pm');
  await expect(page.getByRole('img', { name: 'At night' })).toBeVisible();
  await capture(page, 'composer-task-mode-group');

  await input.fill('Call the courier');
  await getButton(page, 'Send').click();
  await expect(page.getByRole('dialog', { name: 'Send this task to' })).toBeVisible();
  await capture(page, 'composer-assignee-picker');
});

test('reply, edit and long text', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  const input = await openChat(page, 'Priya Nair');

  await page.getByText('A minimum order of 400').last().click({ delay: 700 });
  await getButton(page, 'Reply').click();
  await expect(input).toBeFocused();
  await input.fill('Then let’s sign it.');
  await capture(page, 'composer-reply');

  await page.getByText('That’s better than I hoped').click({ delay: 700 });
  await getButton(page, 'Edit').click();
  await expect(input).toHaveValue('That’s better than I hoped. Any catch?');
  await capture(page, 'composer-edit');
  await getButton(page, 'Cancel editing').click();
  await getButton(page, 'Cancel reply').click();

  await input.fill('The terms run to many pages. '.repeat(139));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'composer-too-long');
});

test('Task composer', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  const title = page.getByRole('textbox', { name: 'Task title' });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(page, 'New task').click();
  await expect(title).toBeFocused();
  await capture(page, 'composer-sheet-empty');

  await title.fill('Collect every open question from the partners '.repeat(4));
  await getButton(page, 'Send task').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture(page, 'composer-sheet-errors');

  await title.fill('Review the deck tomorrow');
  await page.getByRole('radio', { name: 'Marcus Reed' }).click();
  await capture(page, 'composer-sheet');

  await page.getByRole('textbox', { name: 'Description' }).fill('Slides 4 to 9 changed.');
  await getButton(page, 'Add watchers').click();
  await page.getByRole('checkbox', { name: 'Priya Nair' }).click();
  await page.getByRole('checkbox', { name: 'Tom Okafor' }).click();
  await capture(page, 'composer-sheet-watchers');
  await getButton(page, 'Done').click();

  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'New task').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await capture(page, 'composer-sheet-restored');

  await getButton(page, 'Send task').click();
  await getButton(page, 'Edit').click();
  await expect(title).toHaveValue('Review the deck');
  await capture(page, 'composer-sheet-edit');
});

test('repair of a refused task', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  // For a phone whose clock is a week behind, "tomorrow" has passed on the server.
  await page.clock.setSystemTime(Date.now() - 7 * 86_400_000);
  await page.reload();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Task title' }).fill('Review the deck tomorrow');
  await page.getByRole('radio', { name: 'Marcus Reed' }).click();
  await getButton(page, 'Send task').click();
  await expect(getButton(page, 'Pick a new deadline')).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await getButton(page, '1 item not sent · Review').click();
  await getButton(page, 'Edit and resend').click();
  await expect(page.getByRole('alert')).toHaveText(/Pick a new deadline/);
  await capture(page, 'composer-sheet-repair');

  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  const response = page.waitForResponse(/\/tasks\?clientId=/);
  await getButton(page, 'Send task').click();
  expect((await response).status()).toBe(200);
});
