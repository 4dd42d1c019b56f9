import {
  createDirectChat,
  createTeam,
  createWorkspace,
  sendMessage,
} from '../support/apiFactories';
import { openChat } from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { swipeElement } from '../support/playwright/gestures';
import { showBanner } from '../support/playwright/showBanner';

test.use({ hasDemoContent: false, hasNotifications: true });

test('a banner opens its chat in another workspace', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  const chat = await createDirectChat(ben, ada);
  await createWorkspace(ada, 'Field team');
  const page = await openApp({ user: ada });
  const banner = await showBanner(page, () => sendMessage(ben, chat.id, 'Morning!'));

  await banner.tap();

  await expect(page.getByRole('heading', { name: 'Ben Brooks' })).toBeVisible();
});

test('a banner closes when its chat is opened from the list', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  const chat = await createDirectChat(ben, ada);
  const page = await openApp({ user: ada });
  const banner = await showBanner(page, () => sendMessage(ben, chat.id, 'Morning!'));

  await openChat(page, 'Ben Brooks');

  await expect(banner).toBeHidden();
});

test('a swipe up dismisses a banner without opening it', async ({ openApp }) => {
  const { ada, ben } = await createTeam();
  const chat = await createDirectChat(ben, ada);
  const page = await openApp({ user: ada });
  const banner = await showBanner(page, () => sendMessage(ben, chat.id, 'Morning!'));

  await swipeElement(banner, -70, 'y');

  await expect(banner).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});
