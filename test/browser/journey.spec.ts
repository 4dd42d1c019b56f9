import type { Page } from '@playwright/test';

import { getEmailedCode } from '../support/apiFactories';
import { getField } from '../support/playwright/accountInteractions';
import { getChatRow, openChatsTab } from '../support/playwright/chatList';
import { getMessage } from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { getButton, getVisibleText } from '../support/playwright/locators';

test.use({ hasDemoContent: false });

async function signUp(page: Page, name: string, email: string) {
  await getButton(page, 'Create an account').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(crypto.randomUUID());
  await getButton(page, 'Create account').click();
}

test('two people sign up, chat, hand off a task, complete it and rate it', async ({
  openApp,
  apiUrl,
}) => {
  const ada = await openApp({ timezone: 'Europe/Berlin' });
  const ben = await openApp({ timezone: 'America/New_York' });

  await test.step('Ada creates a workspace and invites Ben', async () => {
    await signUp(ada, 'Ada Adler', 'ada@example.com');
    await getButton(ada, 'Create a workspace').click();
    await getField(ada, 'Workspace name').fill('Ops');
    await getButton(ada, 'Create').click();
    await getButton(ada, 'Invite your team').click();
    await getField(ada, 'Emails to invite').fill('Ben.Brooks@Example.com ');
    await getButton(ada, 'Invite').click();
    await expect(getVisibleText(ada, 'Invited · 1')).toBeVisible();
  });

  await test.step('Ben confirms his address by code and joins', async () => {
    await signUp(ben, 'Ben Brooks', 'ben.brooks@example.com');
    const emailResponse = ben.waitForResponse(`${apiUrl}/auth/magic`);
    await getButton(ben, 'Email me a code').click();
    await emailResponse;
    await getField(ben, 'Code').fill(await getEmailedCode('ben.brooks@example.com'));
    await getButton(ben, 'Join Ops').click();
    await expect(getVisibleText(ada, /^\d\d:\d\d in New York$/)).toBeVisible();
    await getButton(ada, 'Back').click();
  });

  await test.step('They talk in a direct chat', async () => {
    await openChatsTab(ada);
    await getButton(ada, 'Start a chat').click();
    await getButton(ada, 'Ben Brooks').click();
    await getField(ada, 'Message').fill('Welcome aboard');
    await getButton(ada, 'Send').click();
    await getChatRow(await openChatsTab(ben), 'Ada Adler').click();
    await expect(getMessage(ben, 'Welcome aboard')).toBeVisible();
    await getField(ben, 'Message').fill('Glad to be here');
    await getButton(ben, 'Send').click();
    await expect(getMessage(ada, 'Glad to be here')).toBeVisible();
    await Promise.all([getButton(ada, 'Back').click(), getButton(ben, 'Back').click()]);
  });

  await test.step('Ada assigns a task, and Ben sees its deadline in his time', async () => {
    await ada.getByRole('tab', { name: 'Tasks' }).click();
    await getButton(ada, 'New task').click();
    await getField(ada, 'Task title').fill(
      `Draft brief ${new Date().getFullYear() + 2}-01-13 18:00`,
    );
    await ada.getByRole('radio', { name: 'Ben Brooks' }).click();
    await getButton(ada, 'Send task').click();
    await ben.getByRole('tab', { name: 'Feed' }).click();
    await ben.getByRole('button', { name: /^Ada assigned you: Draft brief/ }).click();
    await expect(getVisibleText(ben, /^13 Jan \d{4}, 12:00$/)).toBeVisible();
  });

  await test.step('Ben accepts, reports progress and completes it', async () => {
    await getButton(ben, 'Accept').click();
    await ben.getByRole('radio', { name: '50%' }).click();
    await expect(ada.getByRole('progressbar', { name: 'Progress' })).toHaveAttribute(
      'aria-valuenow',
      '50',
    );
    // Complete moves when this button disappears.
    await expect(getButton(ben, 'Accepted')).toBeHidden();
    await getButton(ben, 'Complete').click();
  });

  await test.step('Ada rates it in one tap, and Ben gets the rating', async () => {
    await ada.getByRole('radio', { name: /^4 stars/ }).click();
    await getButton(ben, 'Back').click();
    await expect(
      ben.getByRole('button', { name: /^Ada rated your work: Draft brief/ }),
    ).toBeVisible();
    await ben.getByRole('tab', { name: 'Profile' }).click();
    await expect(getVisibleText(ben, '4.0')).toBeVisible();
  });
});
