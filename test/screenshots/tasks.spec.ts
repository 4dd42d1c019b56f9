import type { Page } from '@playwright/test';

import { createTeam } from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { getButton, getVisibleText } from '../support/playwright/locators';
import { getTaskRow } from '../support/playwright/taskInteractions';

const filters = ['Sent', 'Received', 'In progress', 'Completed', 'Canceled'];

async function captureFilters(page: Page, suffix: string) {
  for (const filter of filters) {
    await page.getByRole('radio', { name: new RegExp(`^${filter}, `) }).click();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    await capture(page, `tasks-${filter.toLowerCase().replace(' ', '-')}${suffix}`);
  }
}

test('task lists', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await captureFilters(page, '');

  await page.getByRole('button', { name: /^Watching/ }).click();
  await capture(page, 'tasks-watching');
  await getButton(page, 'Back').click();

  const searchField = page.getByRole('searchbox', { name: 'Search tasks' });
  await searchField.fill('plan');
  await expect(page.getByLabel('Loading more')).toBeHidden();
  await capture(page, 'tasks-search');
  await searchField.fill('zeppelin');
  await expect(getVisibleText(page, 'No tasks found')).toBeVisible();
  await capture(page, 'tasks-search-empty');

  await page.context().setOffline(true);
  await searchField.fill('lease');
  await expect(getTaskRow(page, 'Renew the office lease')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'tasks-search-offline');
});

test.describe('without content', () => {
  test.use({ hasDemoContent: false });

  test('task list states', async ({ openApp, apiUrl }) => {
    const page = await openApp({ user: (await createTeam()).ada });
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await captureFilters(page, '-empty');

    const searchField = page.getByRole('searchbox', { name: 'Search tasks' });
    await page.route(`${apiUrl}/workspaces/*/tasks*`, () => undefined);
    await searchField.fill('lease');
    await capture(page, 'tasks-loading');

    await page.route(`${apiUrl}/workspaces/*/tasks*`, (route) => route.abort());
    await searchField.fill('budget');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(page, 'tasks-error');
  });
});
