import { createGroup, createTask, createTeam, sendMessage } from '../support/apiFactories';
import { expect, test } from '../support/playwright/fixtures';
import { holdTimers } from '../support/playwright/holdTimers';

test.use({ hasDemoContent: false });

const pageSize = 50;

test('a card on the second page opens at a message outside the loaded history', async ({
  openApp,
}) => {
  const { ada, ben, cleo } = await createTeam();
  const group = await createGroup(ben, [ada, cleo]);
  await sendMessage(ben, group.id, `<@${ada.id}> the oldest question`);
  for (let index = 0; index < pageSize + 10; index += 1) {
    await sendMessage(cleo, group.id, `<@${ada.id}> update ${index}`);
  }
  const page = await openApp({ user: ada });
  const oldestCard = page.getByRole('button', { name: /^Ben mentioned you/ });
  await page
    .getByRole('button', { name: /^Cleo mentioned you/ })
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(oldestCard).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await holdTimers(page, 'highlightEnd');

  await oldestCard.click();

  const highlightedMessage = page.getByTestId('highlighted-message');
  await expect(highlightedMessage.filter({ hasText: 'the oldest question' })).toBeInViewport();
});

test('a new card appears at the top of a full feed', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  await Promise.all(Array.from({ length: 10 }, () => createTask(ben, ada)));
  const page = await openApp({ user: ada });
  await expect(page.getByRole('tab', { name: 'Feed, 10 new' })).toBeVisible();

  await createTask(ben, ada, { title: 'Book venue' });

  await expect(page.getByRole('button', { name: /^Ben assigned you: Book venue/ })).toBeInViewport({
    ratio: 1,
  });
});
