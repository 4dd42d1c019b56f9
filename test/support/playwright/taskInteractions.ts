import { expect, type Page } from '@playwright/test';

export function getTaskRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}.*%`) });
}

/** Opens a task from any tab through search, which covers every filter. */
export async function openTask(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('searchbox', { name: 'Search tasks' }).fill(title);
  await getTaskRow(page, title).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
}
