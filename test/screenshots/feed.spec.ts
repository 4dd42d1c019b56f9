import type { Page } from '@playwright/test';

import {
  addMember,
  createDirectChat,
  createTask,
  createTeam,
  createTestUser,
  createWriteQuery,
  performTaskAction,
  sendMessage,
} from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { createDeferred } from '../support/promises';
import { createCompletedTask, rateTask } from '../support/ratings';

const dayMs = 86_400_000;

function createDeadline(dayCount: number) {
  const utc = new Date((Math.ceil(Date.now() / dayMs) + dayCount + 0.625) * dayMs).toISOString();
  return { utc, zone: 'America/New_York' };
}

function getCard(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).first();
}

test('loaded and offline feed', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await expect(getCard(page, /^Marcus completed/)).toBeVisible();
  await capture(page, 'feed-loaded');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Accept Approve the vendor contract' }).click();
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await capture(page, 'feed-offline');
});

test.describe('without demo content', () => {
  test.use({ hasDemoContent: false });

  test('deadline, rating and decline cards', async ({ openApp }) => {
    const { ada, ben, cleo } = await createTeam();
    const canceledTask = await createTask(cleo, ada, { title: 'Reprint the brochures' });
    const movedTask = await createTask(ben, ada, {
      title: 'Review the hiring plan',
      deadline: createDeadline(1),
    });
    const ratedTask = await createCompletedTask(cleo, ada, { title: 'Book the offsite venue' });
    const declinedTask = await createTask(ada, ben, { title: 'Host the customer webinar' });
    const acceptedTask = await createTask(ada, ben, { title: 'Draft brief' });
    await performTaskAction(cleo, canceledTask.id, { type: 'cancel' });
    await performTaskAction(ben, acceptedTask.id, { type: 'accept' });
    await rateTask(cleo, ratedTask.id, { stars: 4, comment: 'Lovely place, and under budget.' });
    await performTaskAction(ben, declinedTask.id, {
      type: 'decline',
      reason: 'I’m visiting a client that week.',
    });
    await ben.api.updateTask({
      path: { taskId: movedTask.id },
      query: createWriteQuery(),
      body: { deadline: createDeadline(4) },
    });

    const page = await openApp({ user: ada });
    await expect(getCard(page, /^Ben moved the deadline/)).toBeVisible();
    await capture(page, 'feed-changes');

    await page.getByRole('button', { name: /^Reassign/ }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, 'feed-reassign');
  });

  test('extreme content', async ({ openApp }) => {
    const { ada, ben } = await createTeam();
    const displayName = 'Maximiliane-Wilhelmine Hohenzollern-Sigmaringen von Habsburg';
    const longNameUser = await addMember(ada, await createTestUser({ displayName }));
    const chat = await createDirectChat(ben, ada);
    await sendMessage(ben, chat.id, `مرحبا <@${ada.id}> هل يمكنك مراجعة العقد قبل نهاية اليوم؟`);
    const title = 'Collect quotes for the warehouse shelving, '.repeat(4).slice(0, 140);
    await createTask(longNameUser, ada, { title, deadline: createDeadline(400) });
    await createCompletedTask(ada, longNameUser, { title });

    const page = await openApp({ user: ada });
    await expect(getCard(page, /^Maximiliane-Wilhelmine completed/)).toBeVisible();
    await capture(page, 'feed-extreme');
  });

  test('failed next page', async ({ openApp, apiUrl }) => {
    const { ada, ben } = await createTeam();
    await createTask(ben, ada, { title: 'Reprint the brochures' });
    await createTask(ben, ada, { title: 'Review the hiring plan' });
    const page = await openApp({ user: ada });
    const feedUrl = `${apiUrl}/workspaces/${ada.workspaceId}/feed`;
    await page.route(feedUrl, (route) => route.continue({ url: `${feedUrl}?limit=1` }));
    await page.route(`${feedUrl}?cursor=*`, (route) => route.abort());
    await page.reload();
    const retryButton = page.getByRole('button', { name: 'Couldn’t load more · Retry' });
    await expect(retryButton).toBeVisible();
    await capture(page, 'feed-next-page-failed');

    await page.unroute(`${feedUrl}?cursor=*`);
    await retryButton.click();
    await expect(getCard(page, /Reprint the brochures/)).toBeVisible();
  });

  test('loading, error and empty feed', async ({ openApp, apiUrl }) => {
    const { ada } = await createTeam();
    const feedUrl = `${apiUrl}/workspaces/*/feed`;
    const page = await openApp({ user: ada });
    await expect(page.getByRole('button', { name: 'Invite your team' })).toBeVisible();
    await capture(page, 'feed-empty');

    // The feed of a second workspace is not cached yet.
    await ada.api.createWorkspace({ query: createWriteQuery(), body: { name: 'Field team' } });
    const { promise: failure, resolve: failRequests } = createDeferred();
    await page.route(feedUrl, (route) => failure.then(() => route.abort()));
    await page.getByRole('button', { name: 'Ops, switch workspace' }).click();
    await page.getByText('Field team').click();
    await expect(page.getByRole('button', { name: 'Field team, switch workspace' })).toBeVisible();
    await capture(page, 'feed-loading');

    failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(page, 'feed-error');

    await page.unroute(feedUrl);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Nothing yet.')).toBeVisible();
  });
});
