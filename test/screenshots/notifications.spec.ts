import {
  createGroup,
  createTask,
  createTeam,
  createWriteQuery,
  sendMessage,
} from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { test } from '../support/playwright/fixtures';
import { showBanner } from '../support/playwright/showBanner';

test.use({ hasDemoContent: false });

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
  await page.getByRole('button', { name: 'Ops, switch workspace' }).click();
  await page.getByText('Field team').click();
  await showBanner(page, () => createTask(ben, ada));
  await capture(page, 'notification-banner-other-workspace');
});
