import type { Page } from '@playwright/test';

import { createSocket } from '@/services/device/createSocket';

import {
  addMember,
  createDirectChat,
  createGroup,
  createTeam,
  createTestUser,
  createWorkspace,
  createWriteQuery,
  sendMessage,
  type TestUser,
} from '../support/apiFactories';
import { removeParticipant } from '../support/chatFactories';
import { capture, captureWithText } from '../support/playwright/capture';
import { getButton } from '../support/playwright/locators';
import { getChatRow, openChatsTab } from '../support/playwright/chatList';
import { expect, test } from '../support/playwright/fixtures';
import { longPressElement } from '../support/playwright/gestures';
import { logInDemoUser } from '../support/playwright/logInDemoUser';
import { createDeferred } from '../support/promises';

async function openMenuLink(page: Page, label: string) {
  await getButton(page, 'Chats menu').click();
  await getButton(page, label).click();
}

async function dismissSheet(page: Page) {
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
}

/** Reports that `user` is typing to `partner`, until the returned function is called. */
async function startTyping(user: TestUser, partner: TestUser) {
  const { id: conversationId } = await createDirectChat(user, partner);
  const socket = createSocket(user.apiUrl, user.session.token);
  socket.connect();
  const interval = setInterval(() => socket.emit('typing', { conversationId }), 1000);
  return () => {
    clearInterval(interval);
    socket.disconnect();
  };
}

test('chat list, search, archive and saved messages', async ({ openApp }) => {
  const page = await openChatsTab(await openApp({ user: 'lena' }));
  await getChatRow(page, 'Priya Nair').click();
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('About the contract');
  await getButton(page, 'Back').click();
  const stopTyping = await startTyping(await logInDemoUser('marcus'), await logInDemoUser('lena'));
  await expect(getButton(page, 'Priya Nair, Draft: About the contract')).toBeVisible();
  await captureWithText(page, 'typing…', 'chats-list');
  stopTyping();

  await longPressElement(getChatRow(page, 'Launch team'));
  await captureWithText(page, 'Mark as read', 'chats-row-menu');
  await getButton(page, 'Mark as read').click();
  await page.getByRole('radio', { name: 'Unread, 1' }).click();
  await captureWithText(page, 'Marcus Reed', 'chats-unread');
  await page.getByRole('radio', { name: 'All' }).click();

  await getButton(page, 'Archived, 1').click();
  await captureWithText(page, 'Office move', 'chats-archive');
  await longPressElement(getChatRow(page, 'Office move'));
  await getButton(page, 'Unarchive').click();
  await captureWithText(page, 'No archived chats', 'chats-archive-empty');
  await getButton(page, 'Go to chats').click();

  await getButton(page, 'Chats menu').click();
  await captureWithText(page, 'Saved messages', 'chats-menu');
  await getButton(page, 'Saved messages').click();
  await captureWithText(page, 'Expense reports', 'chats-saved');
  await getButton(page, 'Back').click();

  const searchField = page.getByRole('searchbox', { name: 'Search chats and messages' });
  await searchField.fill('launch');
  await captureWithText(page, 'Berlin time', 'chats-search');
  await searchField.fill('zeppelin');
  await captureWithText(page, 'No results', 'chats-search-empty');
  await page.context().setOffline(true);
  await searchField.fill('mar');
  await captureWithText(page, 'needs a connection', 'chats-search-offline');
  await getButton(page, 'Clear search').click();
  await getChatRow(page, 'Priya Nair').click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await captureWithText(page, '1 message will send', 'chats-list-offline');
});

test('new chat and new group', async ({ openApp }) => {
  const page = await openChatsTab(await openApp({ user: 'lena' }));
  await getButton(page, 'New chat').click();
  await captureWithText(page, 'in Tokyo', 'chats-new-chat');

  await getButton(page, 'New group').click();
  await getButton(page, 'Create group').click();
  await captureWithText(page, 'Give the group a name', 'chats-new-group-invalid');
  await page.getByRole('textbox', { name: 'Group name' }).fill('Spring offsite');
  for (const name of ['Marcus Reed', 'Priya Nair', 'Tom Okafor', 'Yuki Sato']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, 'Remove Tom Okafor').click();
  await captureWithText(page, 'You and 3 others', 'chats-new-group');

  await getButton(page, 'Back').click();
  await captureWithText(page, 'Discard this group?', 'chats-new-group-discard');
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'New chat' })).toBeVisible();
});

test('chat info, search within a chat and forwarding', async ({ openApp }) => {
  const page = await openChatsTab(await openApp({ user: 'lena' }));
  await getChatRow(page, 'Marcus Reed').click();
  await longPressElement(page.getByText('I can take it.'));
  await getButton(page, 'Forward').click();
  await page.getByRole('checkbox', { name: 'Launch team' }).click();
  await page.getByRole('checkbox', { name: 'Yuki Sato' }).click();
  await captureWithText(page, 'Launch team and Yuki Sato', 'chats-forward');
  await dismissSheet(page);

  await getButton(page, 'Marcus Reed').click();
  await captureWithText(page, 'Draft brief', 'chats-info-person');
  await getButton(page, 'Search').click();
  await captureWithText(page, 'Find a message', 'chats-search-within-start');
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('forecast');
  await captureWithText(page, 'The board wants', 'chats-search-within');

  await page.reload();
  await openChatsTab(page);
  await longPressElement(getChatRow(page, 'Finance'));
  await getButton(page, 'Group info').click();
  await captureWithText(page, 'Members · 3', 'chats-info-group');
  await getButton(page, 'Rename').click();
  await captureWithText(page, 'Rename group', 'chats-group-rename');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: 'Yuki Sato' }).click();
  await captureWithText(page, 'Add to group', 'chats-group-add');
  await getButton(page, 'Add to group').click();
  await getButton(page, 'Marcus Reed').click();
  await captureWithText(page, 'Message Marcus', 'chats-group-member');
  await getButton(page, 'Remove from group').click();
  await captureWithText(page, 'Remove Marcus Reed?', 'chats-group-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Leave group').click();
  await captureWithText(page, 'Leave Finance?', 'chats-group-leave');
});

test.describe('without demo content', () => {
  test.use({ hasDemoContent: false });

  test('empty, loading and error states', async ({ openApp, apiUrl }) => {
    const user = await createTestUser();
    await createWorkspace(user, 'Studio');
    await createWorkspace(user);
    const page = await openChatsTab(await openApp({ user }));
    await captureWithText(page, 'No chats yet', 'chats-list-empty');
    await getButton(page, 'Start a chat').click();
    await captureWithText(page, 'It’s just you here', 'chats-new-chat-empty');
    await getButton(page, 'Back').click();
    await page.getByRole('radio', { name: 'Unread' }).click();
    await captureWithText(page, 'all caught up', 'chats-unread-empty');
    await page.getByRole('radio', { name: 'Groups' }).click();
    await captureWithText(page, 'No groups here', 'chats-groups-empty');
    await openMenuLink(page, 'Saved messages');
    await captureWithText(page, 'Nothing saved yet', 'chats-saved-empty');
    await getButton(page, 'Go to chats').click();

    const failure = createDeferred();
    await page.route(`${apiUrl}/workspaces/*/{conversations,messages}?*`, async (route) => {
      await failure.promise;
      await route.abort();
    });
    await getButton(page, 'Ops, switch workspace').click();
    await page.getByRole('button', { name: /^Studio/ }).click();
    await openChatsTab(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(page, 'chats-list-loading');
    failure.resolve();
    await captureWithText(page, 'This didn’t load', 'chats-list-error');
    await page.getByRole('searchbox', { name: 'Search chats and messages' }).fill('budget');
    await captureWithText(page, 'This didn’t load', 'chats-search-error');
  });

  test('extreme content, a former member and denied access', async ({ openApp }) => {
    const { ada, ben, cleo, workspaceId } = await createTeam();
    const displayNames = [
      'Maximiliane Wolkenstein-Rodenegg von und zu Hohenschwangau I',
      'ليلى عبد الرحمن',
      'Jörg Brandt',
      'Zoé Marin',
      'Omar Haddad',
      'Ines Costa',
      'Marta Novak',
      'Noah Berg',
    ];
    const members = await Promise.all(
      displayNames.map(async (displayName) =>
        addMember(ada, await createTestUser({ displayName })),
      ),
    );
    const groupName = 'Quarterly planning for the northern warehouses and resellers';
    const group = await createGroup(ada, [ben, cleo, ...members], groupName);
    for (const [sender, body] of [
      [cleo, 'It was a pleasure!'],
      [members[1]!, 'مرحبا، هل يمكننا مراجعة العقد غدا صباحا قبل الاجتماع؟'],
    ] as const) {
      await sendMessage(sender, (await createDirectChat(sender, ben)).id, body);
    }
    await ada.api.removeMember({
      path: { workspaceId, userId: cleo.id },
      query: createWriteQuery(),
    });
    await Promise.all(
      Array.from({ length: 100 }, () =>
        sendMessage(members[0]!, group.id, `<@${ben.id}> please confirm the quantities`),
      ),
    );
    const page = await openChatsTab(await openApp({ user: ben }));
    await captureWithText(page, 'It was a pleasure!', 'chats-list-extreme');
    await page.getByRole('searchbox', { name: 'Search chats and messages' }).fill('mar');
    await captureWithText(page, 'People', 'chats-search-people');
    await getButton(page, 'Clear search').click();

    await longPressElement(getChatRow(page, 'Cleo Chandra'));
    await getButton(page, 'Chat info').click();
    await captureWithText(page, 'Tasks that you give each other', 'chats-info-former-member');
    await getButton(page, 'Back').click();

    await longPressElement(getChatRow(page, groupName));
    await getButton(page, 'Group info').click();
    await captureWithText(page, 'Members · 10', 'chats-info-group-extreme');
    await getButton(page, 'Find a member').click();
    await page.getByRole('searchbox', { name: 'Search people' }).fill('ma');
    await captureWithText(page, 'Find a member', 'chats-group-find-member');
    await removeParticipant(ada, group.id, ben);
    await captureWithText(page, 'You’re not in this chat', 'chats-info-denied');
  });
});
