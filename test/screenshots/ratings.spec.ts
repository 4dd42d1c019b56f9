import { createTeam } from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { holdTimers } from '../support/playwright/holdTimers';
import { getButton } from '../support/playwright/locators';
import { createDeferred } from '../support/promises';
import { createCompletedTask, rateTask } from '../support/ratings';

test('one-tap rating and the Rate sheet', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  const fourthStar = page
    .getByRole('radiogroup', { name: 'Rate Send the Q1 forecast' })
    .getByRole('radio', { name: '4 stars' });
  await holdTimers(page);
  await fourthStar.click();
  await capture(page, 'rating-feed-undo');
  await getButton(page, 'Undo').click();

  await getButton(page, /^Marcus completed: Send the Q1 forecast/).click();
  await getButton(page, 'Task options').click();
  await getButton(page, 'Rate').click();
  await getButton(page, 'Send rating').click();
  await expect(page.getByText('Tap a star first.')).toBeVisible();
  await capture(page, 'rating-sheet-no-star');
  await getButton(page, 'Dismiss').click({ position: { x: 100, y: 20 } });

  await fourthStar.click();
  await capture(page, 'rating-detail-undo');

  await getButton(page, 'Add comment').click();
  await page.getByLabel('Comment').fill('Clear numbers, and an hour early.');
  await capture(page, 'rating-sheet');

  await getButton(page, 'Dismiss').click({ position: { x: 100, y: 20 } });
  await expect(getButton(page, 'Send with comment')).toBeVisible();
  await capture(page, 'rating-sheet-close-question');

  await getButton(page, 'Send with comment').click();
  await expect(getButton(page, 'Rated 4 stars, Very good')).toBeVisible();
  await capture(page, 'rating-detail-final');

  await getButton(page, 'Rated 4 stars, Very good').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await capture(page, 'rating-sheet-read-only');
});

test('performance feedback', async ({ openApp }) => {
  const page = await openApp({ user: 'lena' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('img', { name: /^Average/ })).toBeVisible();
  await capture(page, 'ratings-profile');

  await getButton(page, /^Your ratings/).click();
  await expect(page.getByRole('heading', { name: 'Last six months' })).toBeVisible();
  await capture(page, 'ratings-received');

  await page.getByRole('radio', { name: 'Given' }).click();
  await expect(getButton(page, /To Yuki Sato/).first()).toBeVisible();
  await capture(page, 'ratings-given');
});

test.describe('without demo content', () => {
  test.use({ hasDemoContent: false });

  test('empty, loading and failed ratings', async ({ openApp, apiUrl }) => {
    const { ada } = await createTeam();
    const page = await openApp({ user: ada });
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText('Ratings of the tasks you complete appear here.')).toBeVisible();
    await capture(page, 'ratings-profile-empty');

    await getButton(page, /^Your ratings/).click();
    await expect(page.getByText('No ratings yet')).toBeVisible();
    await capture(page, 'ratings-empty');

    const { promise: failure, resolve: failRequests } = createDeferred();
    await page.route(`${apiUrl}/workspaces/*/ratings*`, (route) =>
      failure.then(() => route.abort()),
    );
    await page.getByRole('radio', { name: 'Given' }).click();
    await capture(page, 'ratings-loading');

    failRequests();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(page, 'ratings-error');
  });

  test('an unsent comment after another device rated', async ({ openApp }) => {
    const { ada, ben } = await createTeam();
    const task = await createCompletedTask(ada, ben);
    const page = await openApp({ user: ada, link: `baton://tasks/${task.id}` });
    await getButton(page, 'Task options').click();
    await getButton(page, 'Rate').click();
    await page.getByLabel('Comment').fill('Short and to the point.');

    await rateTask(ada, task.id, { stars: 5 });

    await expect(getButton(page, 'Copy text')).toBeVisible();
    await capture(page, 'rating-sheet-unsent-comment');
  });
});
