import type { Page } from '@playwright/test';

import { createSocket } from '@/services/device/createSocket';

import {
  addMember,
  createDirectChat,
  createGroup,
  createTask,
  createTeam,
  createTestUser,
  createWriteQuery,
  sendMessage,
} from '../support/apiFactories';
import { capture } from '../support/playwright/capture';
import { getButton } from '../support/playwright/locators';
import { getChatRow, openChatsTab } from '../support/playwright/chatList';
import {
  getMessage,
  getMessageList,
  openChat,
  scrollMessages,
  sendText,
} from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { longPressElement } from '../support/playwright/gestures';
import { createDeferred } from '../support/promises';

async function selectAction(page: Page, messageText: string, action: string) {
  await longPressElement(getMessage(page, messageText).first());
  await getButton(page, action).click();
}

async function captureSheet(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, name);
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
}

test('group chat and its sheets', async ({ openApp }) => {
  const ownText = 'I’ll split them after lunch.';
  const page = await openChat(await openApp({ user: 'lena' }), 'Launch team');
  await expect(page.getByText('3 unread messages')).toBeVisible();
  await capture(page, 'conversation-group');

  await longPressElement(getMessage(page, 'Shipping is confirmed'));
  await captureSheet(page, 'conversation-actions');
  await selectAction(page, ownText, 'More reactions');
  await expect(page.getByText('😀')).toBeVisible();
  await capture(page, 'conversation-emoji');
  await page.getByRole('searchbox').fill('sandwich');
  await page.getByRole('dialog').getByText('🥪').click();
  await longPressElement(getMessage(page, ownText));
  await captureSheet(page, 'conversation-own-actions');
  await longPressElement(page.getByRole('checkbox', { name: '🎉 3 reactions' }));
  await captureSheet(page, 'conversation-reactions');
  await selectAction(page, ownText, 'Message info');
  await captureSheet(page, 'conversation-message-info');
  await selectAction(page, ownText, 'Delete');
  await captureSheet(page, 'conversation-delete');
  await page.getByRole('link', { name: '@Lena Fischer' }).click();
  await captureSheet(page, 'conversation-mention');
  await getButton(page, 'Chat options').click();
  await expect(getButton(page, 'Group info')).toBeVisible();
  await captureSheet(page, 'conversation-menu');

  await scrollMessages(page, -2000);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await capture(page, 'conversation-history');
});

test('direct chat and its send states', async ({ openApp, apiUrl }) => {
  const page = await openChat(await openApp({ user: 'lena' }), 'Marcus Reed');
  await capture(page, 'conversation-direct');
  await getButton(page, 'Back').click();

  await openChat(page, 'Tom Okafor');
  await page.route(`${apiUrl}/conversations/*/messages?clientId=*`, (route) => route.abort());
  await sendText(page, 'Thanks, I’ll tell the others.');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'conversation-not-sent');

  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await sendText(page, '👍');
  await expect(page.getByRole('status').filter({ hasText: '2 messages' })).toBeVisible();
  await capture(page, 'conversation-offline');
});

test.describe('with a new team', () => {
  test.use({ hasDemoContent: false });

  test('loading, error, extreme content and denied', async ({ openApp, apiUrl }) => {
    const { ada, ben } = await createTeam();
    const displayName = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen-Oberstein';
    const max = await addMember(ada, await createTestUser({ displayName }));
    const name = 'International partner launch and reseller coordination group';
    const { id: conversationId } = await createGroup(max, [ada, ben], name);
    await sendMessage(max, conversationId, 'The resellers need the photos first. '.repeat(30));
    await sendMessage(ben, conversationId, 'سنرسل الصور إلى الموزعين صباح الغد');
    await sendMessage(ben, conversationId, '🎉🚀');
    await sendMessage(
      ada,
      conversationId,
      `<@${ben.id}> https://example.com/${'launch'.repeat(8)}`,
    );

    const page = await openApp({ user: ada });
    const requestFailure = createDeferred();
    const messagesUrl = `${apiUrl}/conversations/*/messages`;
    await page.route(messagesUrl, (route) => requestFailure.promise.then(() => route.abort()));
    await openChatsTab(page);
    await getChatRow(page, name).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, 'conversation-loading');
    requestFailure.resolve();
    await expect(page.getByText('This didn’t load')).toBeVisible();
    await capture(page, 'conversation-error');

    await page.unroute(messagesUrl);
    await getButton(page, 'Retry').click();
    await expect(getMessageList(page)).toBeVisible();
    await capture(page, 'conversation-extreme');

    await max.api.removeParticipant({
      path: { conversationId, userId: ada.id },
      query: createWriteQuery(),
    });
    await expect(page.getByText('You’re not in this chat')).toBeVisible();
    await capture(page, 'conversation-denied');
  });

  test('typing in a direct chat and in a task chat', async ({ openApp, apiUrl }) => {
    const { ada, ben } = await createTeam();
    const chat = await createDirectChat(ada, ben);
    const task = await createTask(ada, ben);
    await sendMessage(ada, chat.id, 'How is the brief going?');
    const socket = createSocket(apiUrl, ben.session.token);
    socket.connect();
    const typingInterval = setInterval(() => {
      for (const conversationId of [chat.id, task.conversationId]) {
        socket.emit('conversation:join', { conversationId });
        socket.emit('typing', { conversationId });
      }
    }, 1500);

    try {
      const page = await openApp({ user: ada, link: `baton://tasks/${task.id}` });
      await expect(page.getByText('Ben is typing…')).toBeVisible();
      await capture(page, 'conversation-task-typing');
      await getButton(page, 'Back').click();
      await openChat(page, 'Ben Brooks');
      await expect(getButton(page, 'Ben Brooks')).toContainText('typing…');
      await capture(page, 'conversation-typing');
    } finally {
      clearInterval(typingInterval);
      socket.disconnect();
    }
  });

  test('empty and read-only', async ({ openApp }) => {
    const { ada, ben, workspaceId } = await createTeam();
    const page = await openChatsTab(await openApp({ user: ada }));
    await getButton(page, 'Start a chat').click();
    await getButton(page, 'Ben Brooks').click();
    await expect(page.getByText('No messages yet')).toBeVisible();
    await capture(page, 'conversation-empty');

    await sendText(page, 'All the best in the new job!');
    await sendMessage(ben, (await createDirectChat(ben, ada)).id, 'Thank you for everything.');
    await expect(getMessageList(page).getByRole('img', { name: /^(Sent|Read)$/ })).toBeVisible();
    await ada.api.removeMember({
      path: { workspaceId, userId: ben.id },
      query: createWriteQuery(),
    });
    await expect(page.getByText('the chat is read-only')).toBeVisible();
    await capture(page, 'conversation-read-only');
  });
});
