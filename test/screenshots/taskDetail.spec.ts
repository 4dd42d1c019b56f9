import { randomUUID } from 'node:crypto';

import {
  addMember,
  createGroup,
  createTask,
  createTeam,
  createTestUser,
  performTaskAction,
  sendMessage,
} from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { holdTimers } from '../support/playwright/holdTimers';
import { getButton, getVisibleText } from '../support/playwright/locators';
import { getTaskRow, openTask } from '../support/playwright/taskInteractions';

test('task detail for the assignee', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await openTask(page, 'Approve the vendor contract');
  await capture(page, 'task-assignee-open');

  await getButton(page, 'Decline').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Legal has to see it first.');
  await capture(page, 'task-decline');
  await getButton(page, 'Cancel').click();

  await page.getByRole('radio', { name: '50%' }).click();
  await expect(getButton(page, 'Accepted')).toBeHidden();
  await capture(page, 'task-assignee-in-progress');
  await holdTimers(page);
  await page.getByRole('button', { name: /^Deadline/ }).click({ delay: 700 });
  await capture(page, 'task-creator-zone');
  await page.getByRole('button', { name: /^Deadline/ }).click();

  await page.getByRole('radio', { name: '100%' }).click();
  await capture(page, 'task-complete');
  await getButton(page, 'Complete task').click();
  await capture(page, 'task-assignee-completed');
});

test('task detail for the creator', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await openTask(page, 'Renew the office lease');
  await capture(page, 'task-creator-overdue');

  await getButton(page, 'Task options').click();
  await capture(page, 'task-menu');
  await getButton(page, 'Watchers').click();
  await capture(page, 'task-watchers');
  await getButton(page, 'Add watchers').click();
  await page.getByRole('checkbox', { name: 'Yuki Sato' }).click();
  await capture(page, 'task-watchers-add');
  await getButton(page, 'Add').click();
  await getButton(page, 'Remove Priya Nair').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 80 } });

  await getButton(page, 'Reassign').click();
  await capture(page, 'task-reassign');
  await page.getByRole('radio', { name: 'Marcus Reed' }).click();
  await capture(page, 'task-reassign-confirmation');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Cancel task').click();
  await capture(page, 'task-cancel');
  await getButton(page, 'Cancel task').click();
  await capture(page, 'task-creator-canceled');

  await getButton(page, 'Back').click();
  await openTask(page, 'Send the Q1 forecast');
  await capture(page, 'task-creator-completed');
});

test.describe('with a new team', () => {
  test.use({ hasDemoContent: false });

  test('task detail for a watcher, and declined', async ({ openApp }) => {
    const { ada, ben, cleo } = await createTeam();
    await createTask(ben, cleo, { title: 'Order samples', watcherIds: [ada.id] });
    const task = await createTask(ada, ben);
    await performTaskAction(ben, task.id, { type: 'decline', reason: 'I am away all week.' });
    const page = await openApp({ user: ada });

    await openTask(page, task.title);
    await capture(page, 'task-creator-declined');
    await getButton(page, 'Watchers, 0').click();
    await capture(page, 'task-watchers-empty');
    await getButton(page, 'Dismiss').click({ position: { x: 20, y: 80 } });
    await getButton(page, 'Back').click();

    await getButton(page, 'Clear search').click();
    await getButton(page, 'Watching, 1').click();
    await getTaskRow(page, 'Order samples').click();
    await capture(page, 'task-watcher');
    await getButton(page, 'Watchers, 1').click();
    await getButton(page, 'Stop watching').click();
    await capture(page, 'task-leave');
    await getButton(page, 'Stop watching').click();
    await capture(page, 'tasks-watching-empty');
  });

  test('a task link that is denied, loading or failing', async ({ openApp, apiUrl }) => {
    const { ada, ben, cleo } = await createTeam();
    const task = await createTask(ada, ben);
    const page = await openApp({ user: cleo, link: `baton://tasks/${task.id}` });
    await expect(getButton(page, 'Back to tasks')).toBeVisible();
    await capture(page, 'task-denied');

    await page.route(`${apiUrl}/tasks/*`, (route) => route.abort());
    await page.evaluate((taskId) => {
      location.hash = `link=baton://tasks/${taskId}`;
    }, randomUUID());
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(page, 'task-error');

    await page.route(`${apiUrl}/tasks/*`, () => undefined);
    await getButton(page, 'Retry').click();
    await capture(page, 'task-loading');
  });

  test('task cards', async ({ openApp }) => {
    const { ada, ben, cleo } = await createTeam();
    const { id: conversationId } = await createGroup(ada, [ben, cleo]);
    const deadline = { utc: new Date(Date.now() + 86_400_000).toISOString(), zone: ada.timezone };
    function buildFields(title: string) {
      return { title, deadline, card: { conversationId, messageId: randomUUID() } };
    }
    const completedTask = await createTask(ada, ben, buildFields('Send the Q1 forecast'));
    await performTaskAction(ben, completedTask.id, { type: 'complete' });
    await createTask(ben, cleo, buildFields('Order samples'));
    await createTask(cleo, ada, buildFields('Draft brief'));
    const page = await openApp({ user: ada });

    await page.getByRole('tab', { name: 'Chats' }).click();
    await page.getByRole('button', { name: /^Launch team/ }).click();

    await expect(getButton(page, 'Accept Draft brief')).toBeVisible();
    await capture(page, 'task-cards');
  });

  test('a task with extreme content', async ({ openApp }) => {
    const { ada } = await createTeam();
    const displayName = 'Maximiliane Alexandra von Hohenberg-Schwarzenfeld zu Lichten';
    const creator = await addMember(ada, await createTestUser({ displayName }));
    const task = await createTask(creator, ada, {
      title: 'Collect, compare and summarize every supplier quote '.repeat(3).slice(0, 140),
      description: 'Include delivery times, payment terms and the cost of returns. '.repeat(12),
      deadline: { utc: '2099-01-13T17:00:00.000Z', zone: creator.timezone },
    });
    await createTask(creator, ada, { title: 'مراجعة عقد المورد قبل نهاية الأسبوع' });
    await Promise.all(
      Array.from({ length: 100 }, () =>
        sendMessage(creator, task.conversationId, 'Another quote.'),
      ),
    );
    const page = await openApp({ user: ada });

    await page.getByRole('tab', { name: 'Tasks' }).click();
    await page.getByRole('radio', { name: 'Received, 2' }).click();
    await capture(page, 'tasks-extreme');
    await getTaskRow(page, 'Collect').click();
    await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'show details' })).toBeVisible();
    await capture(page, 'task-collapsed');
    await page.getByRole('button', { name: 'show details' }).click();
    await capture(page, 'task-extreme');
    await page.getByRole('button', { name: /^Include delivery/ }).click();
    await capture(page, 'task-description');
  });

  test('a task made offline and refused', async ({ openApp }) => {
    const page = await openApp({ user: (await createTeam()).ada });
    // The app reads the clock once a minute, so the new time needs a reload.
    await page.clock.setSystemTime(Date.now() - 3 * 3_600_000);
    await page.reload();
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await getButton(page, 'Assign a task').click();
    await page.getByRole('radio', { name: 'Ben Brooks' }).click();
    await page.context().setOffline(true);
    await page.getByRole('textbox', { name: 'Task title' }).fill('Call the bank in 2 hours');
    await getButton(page, 'Send task').click();
    await capture(page, 'task-offline');
    await getButton(page, 'Back').click();
    await capture(page, 'tasks-offline');

    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'Not sent')).toBeVisible();
    await capture(page, 'tasks-not-sent');
    await getTaskRow(page, 'Call the bank').click();
    await capture(page, 'task-refused');
    await getButton(page, 'Delete task').click();
    await capture(page, 'task-delete');
    await getButton(page, 'Delete task').click();
    await expect(getButton(page, 'Assign a task')).toBeVisible();
  });
});
