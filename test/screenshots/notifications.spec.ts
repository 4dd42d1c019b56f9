import {
  createGroup,
  createTask,
  createTeam,
  createWriteQuery,
  sendMessage,
} from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { expect, test } from '../support/playwright/fixtures';
import { showBanner } from '../support/playwright/showBanner';

test.use({ hasDemoContent: false, hasNotifications: true });

test('notification banners', async ({ openApp }) => {
  const { ada, ben, cleo } = await createTeam();
  const group = await createGroup(ben, [ada, cleo]);
  await ada.api.createWorkspace({ query: createWriteQuery(), body: { name: 'Field team' } });
  const page = await openApp({ user: ada });

  await showBanner(page, () =>
    sendMessage(cleo, group.id, `<@${ada.id}> we still need someone to call the courier.`),
  );
  await capture(page, 'notification-banner');

  await page.getByRole('button', { name: 'Close notification' }).click();
  // The reminder is due an hour before the deadline, and the server scans every 15 seconds.
  const utc = new Date(Date.now() + 3_603_000).toISOString();
  await createTask(ada, ada, { deadline: { utc, zone: ada.timezone } });
  await expect(page.getByRole('button', { name: /^Notification.*Due in/ })).toBeVisible({
    timeout: 40_000,
  });
  await capture(page, 'notification-banner-reminder');

  await page.getByRole('button', { name: 'Close notification' }).click();
  await page.getByRole('button', { name: 'Ops, switch workspace' }).click();
  await page.getByText('Field team').click();
  await showBanner(page, () => createTask(ben, ada));
  await capture(page, 'notification-banner-other-workspace');
});
