import { createGroup, createTeam } from '../support/apiFactories';
import { getChatRow, openChatsTab } from '../support/playwright/chatList';
import { expect, test } from '../support/playwright/fixtures';
import { holdTimers } from '../support/playwright/holdTimers';

test.use({ hasDemoContent: false });

async function openGroup(openApp, user) {
  const page = await openApp({ user });
  await openChatsTab(page);
  await getChatRow(page, 'Launch team').click();
  return page;
}

test('three taps and the keyboard assign a task in a group', async ({ openApp }) => {
  const { ada, ben, cleo } = await createTeam();
  await createGroup(ada, [ben, cleo]);
  const adaPage = await openGroup(openApp, ada);
  const benPage = await openGroup(openApp, ben);
  await holdTimers(benPage);

  await adaPage.getByRole('button', { name: 'Task mode' }).click();
  await expect(adaPage.getByRole('textbox', { name: 'Message' })).toBeFocused();
  await adaPage.keyboard.type('@b');
  // A typing event is lost until both sockets are connected, so Ada keeps typing.
  await expect(async () => {
    await adaPage.keyboard.press('e');
    await adaPage.keyboard.press('Backspace');
    await expect(benPage.getByText('Ada is typing').last()).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await adaPage.getByRole('button', { name: 'Mention Ben Brooks' }).click();
  await adaPage.keyboard.type('Draft brief tomorrow 6pm');
  await adaPage.getByRole('button', { name: 'Send', exact: true }).dblclick();

  await expect(benPage.getByRole('button', { name: 'Accept Draft brief' })).toHaveCount(1);
});

test('the input follows its text in height, and keeps the caret after a mention', async ({
  openApp,
}) => {
  const { ada, ben, cleo } = await createTeam();
  await createGroup(ada, [ben, cleo]);
  const page = await openGroup(openApp, ada);
  const input = page.getByRole('textbox', { name: 'Message' });
  await expect(input).toHaveCSS('height', '44px');

  await input.fill(' look\nat this\n');
  await expect(input).toHaveCSS('height', '88px');
  await input.press('Control+Home');
  await page.keyboard.type('@cl');
  await page.getByRole('button', { name: 'Mention Cleo Chandra' }).click();
  await page.keyboard.type('please ');
  await expect(input).toHaveValue('@Cleo Chandra please look\nat this\n');

  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(input).toHaveCSS('height', '44px');
});

test('the pickers open over the Task composer, and Discard empties its draft', async ({
  openApp,
}) => {
  const { ada } = await createTeam();
  const page = await openApp({ user: ada });
  const title = page.getByRole('textbox', { name: 'Task title' });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: 'New task' }).click();
  await title.fill('Draft brief');

  await page.getByRole('button', { name: 'All people' }).click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('cle');
  await page.getByRole('radio', { name: 'Cleo Chandra' }).click();
  await page.getByRole('button', { name: 'Pick date and time' }).click();
  await page.getByLabel('Date and time', { exact: true }).fill('2099-01-13T18:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(/22:30 for Cleo$/)).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: 'New task' }).click();
  await expect(title).toHaveValue('Draft brief');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(title).toHaveValue('');
});
