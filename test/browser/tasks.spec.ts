import { createTask, createTeam, performTaskAction, sendMessage } from '../support/apiFactories';
import { expect, test } from '../support/playwright/fixtures';
import { getButton, getVisibleText } from '../support/playwright/locators';
import { openTask } from '../support/playwright/taskInteractions';
import { waitForStableLayout } from '../support/playwright/waitForStableLayout';

test.use({ hasDemoContent: false });

test('a declined task is reassigned, accepted and completed, live on both phones', async ({
  openApp,
}) => {
  const { ada, ben } = await createTeam();
  const { title } = await createTask(ada, ben);
  const creator = await openApp({ user: ada });
  const assignee = await openApp({ user: ben });
  await Promise.all([openTask(creator, title), openTask(assignee, title)]);

  await getButton(assignee, 'Decline').click();
  await assignee.getByRole('textbox', { name: 'Reason' }).fill('I am away this week');
  await getButton(assignee, 'Decline').click();
  await expect(getVisibleText(creator, 'Declined')).toBeVisible();
  await expect(getVisibleText(creator, /I am away this week/)).toBeVisible();

  await getButton(creator, 'Reassign').click();
  await creator.getByRole('radio', { name: 'Ben Brooks' }).click();
  await getButton(creator, 'Reassign task').click();
  await getButton(assignee, 'Accept').dblclick();
  await expect(getVisibleText(creator, 'In progress')).toBeVisible();

  await assignee.getByRole('radio', { name: '100%' }).click();
  await getButton(assignee, 'Complete task').click();
  await expect(getVisibleText(creator, 'Rate this work')).toBeVisible();
});

test('a watcher is added, finds the task under Watching and leaves', async ({ openApp }) => {
  const { ada, ben, cleo } = await createTeam();
  const { title } = await createTask(ada, ben);
  const assignee = await openApp({ user: ben });
  const watcher = await openApp({ user: cleo });
  await openTask(assignee, title);

  await getButton(assignee, 'Watchers, 0').click();
  await getButton(assignee, 'Add watchers').click();
  await assignee.getByRole('checkbox', { name: 'Cleo Chandra' }).click();
  await getButton(assignee, 'Add').click();
  await expect(getButton(assignee, 'Remove Cleo Chandra')).toBeVisible();

  await watcher.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(watcher, 'Watching, 1').click();
  await getButton(watcher, 'Draft brief, Open, Ada to Ben, 0%').click();
  await getButton(watcher, 'Task options').click();
  await getButton(watcher, 'Stop watching').click();
  await expect(getButton(watcher, 'Keep watching')).toBeVisible();
  await getButton(watcher, 'Stop watching').click();

  await expect(getVisibleText(watcher, 'You’re not watching any tasks')).toBeVisible();
  await expect(getButton(assignee, 'Remove Cleo Chandra')).toBeHidden();
});

test('the header collapses while the chat is scrolled, and returns at its end', async ({
  openApp,
}) => {
  const { ada, ben } = await createTeam();
  const { title, conversationId } = await createTask(ada, ben);
  await Promise.all(Array.from({ length: 45 }, () => sendMessage(ben, conversationId, 'Note')));
  await sendMessage(ben, conversationId, 'Last note');
  const page = await openApp({ user: ben });
  await openTask(page, title);
  await getVisibleText(page, /^Last note/).hover();

  await page.mouse.wheel(0, -900);
  await expect(getButton(page, 'Accept')).toBeHidden();
  await waitForStableLayout(page);
  await page.mouse.wheel(0, 2000);

  await expect(getButton(page, 'Accept')).toBeInViewport();
  await waitForStableLayout(page);
  await expect(getVisibleText(page, /^Last note/)).toBeInViewport({ ratio: 1 });
});

test('a list loads its next page when scrolled to the end', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  await createTask(ada, ben, { title: 'Oldest task' });
  await Promise.all(Array.from({ length: 50 }, () => createTask(ada, ben)));
  const page = await openApp({ user: ada });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await getVisibleText(page, 'Draft brief').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 7000);
    await expect(getVisibleText(page, 'Oldest task')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a filter that was never opened shows its tasks offline', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  await performTaskAction(ada, task.id, { type: 'cancel' });
  const page = await openApp({ user: ada });
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('filter=canceled')),
  );
  const canceledFilter = page.getByRole('radio', { name: 'Canceled, 1' });
  await expect(canceledFilter).toBeVisible();
  await page.context().setOffline(true);

  await canceledFilter.click();

  await expect(getVisibleText(page, task.title)).toBeVisible();
});
