import { createDirectChat, createGroup, createTeam, sendMessage } from '../support/apiFactories';
import { getConversationState, listChats } from '../support/chatFactories';
import { getButton } from '../support/playwright/locators';
import { getChatRow, openChatsTab } from '../support/playwright/chatList';
import { getMessage, sendText } from '../support/playwright/conversation';
import { expect, test } from '../support/playwright/fixtures';
import { swipeElement } from '../support/playwright/gestures';
import { holdTimers } from '../support/playwright/holdTimers';

test.use({ hasDemoContent: false });

test('a member who is removed from a group receives no event and can read nothing', async ({
  openApp,
}) => {
  const { ada, ben, cleo, workspaceId } = await createTeam();
  const adaPage = await openChatsTab(await openApp({ user: ada }));
  const benFrames: string[] = [];
  const cleoFrames: string[] = [];
  const benPage = await openChatsTab(await openApp({ user: ben, socketFrames: benFrames }));
  const cleoPage = await openChatsTab(await openApp({ user: cleo, socketFrames: cleoFrames }));

  await test.step('Ada creates the group, and all three talk in it', async () => {
    await getButton(adaPage, 'Start a chat').click();
    await getButton(adaPage, 'New group').click();
    await adaPage.getByRole('textbox', { name: 'Group name' }).fill('Offsite');
    await adaPage.getByRole('checkbox', { name: 'Ben Brooks' }).click();
    await adaPage.getByRole('checkbox', { name: 'Cleo Chandra' }).click();
    await getButton(adaPage, 'Create group').click();
    await sendText(adaPage, 'The budget is open');
    await getButton(benPage, 'Offsite, 1 unread, Ada: The budget is open').click();
    await getChatRow(cleoPage, 'Offsite').click();
    await sendText(cleoPage, 'Lisbon, then');
    await expect(getMessage(benPage, 'Lisbon, then')).toBeVisible();
  });

  await test.step('Ben renames it, and cannot remove a member', async () => {
    await getButton(benPage, 'Offsite').click();
    await getButton(benPage, 'Rename').click();
    await benPage.getByRole('textbox', { name: 'Group name' }).fill('Trip');
    await getButton(benPage, 'Save').click();
    await expect(getButton(cleoPage, 'Trip')).toBeVisible();
    await getButton(benPage, 'Cleo Chandra').click();
    await expect(getButton(benPage, 'Message Cleo')).toBeVisible();
    await expect(getButton(benPage, 'Remove from group')).toHaveCount(0);
  });

  await test.step('Ada removes Cleo, whose open chat is erased', async () => {
    await getButton(adaPage, 'Trip').click();
    await getButton(adaPage, 'Cleo Chandra').click();
    await getButton(adaPage, 'Remove from group').click();
    await getButton(adaPage, 'Remove').click();
    await expect(cleoPage.getByText('You’re not in this chat')).toBeVisible();
    await expect(cleoPage.getByText('The budget is open')).toHaveCount(0);
    await expect(benPage.getByText('Members · 2')).toBeVisible();
    await getButton(cleoPage, 'Go to chats').click();
    await expect(cleoPage.getByText('No chats yet')).toBeVisible();
  });

  const conversationId = (await listChats(ada))[0]!.conversation.id;

  await test.step('Cleo receives no later event of the group', async () => {
    await getButton(adaPage, 'Message').click();
    await sendText(adaPage, 'The budget is closed');
    await expect.poll(() => benFrames.join()).toContain('The budget is closed');
    // A socket delivers in order, so a leaked event would precede this direct message.
    await getButton(benPage, 'Message Cleo').click();
    await sendText(benPage, 'Lunch?');
    await expect(getButton(cleoPage, 'Ben Brooks, 1 unread, Lunch?')).toBeVisible();

    const groupFrames = cleoFrames.filter((frame) => frame.includes(conversationId));
    expect(groupFrames.at(-1)).toContain('conversation:removed');
  });

  await test.step('the server refuses Cleo every read of the group', async () => {
    const path = { conversationId };
    const refusal = { status: 403 };
    const since = new Date(0).toISOString();
    await expect(cleo.api.getConversation({ path })).rejects.toMatchObject(refusal);
    await expect(cleo.api.listMessages({ path })).rejects.toMatchObject(refusal);
    await expect(cleo.api.listChanges({ path, query: { since } })).rejects.toMatchObject(refusal);
    const { data } = await cleo.api.searchMessages({
      path: { workspaceId },
      query: { query: 'budget' },
    });
    expect(data).toEqual({ messages: [], conversations: [] });
  });
});

test('swipes mute and archive a chat, and Undo restores it', async ({ openApp }) => {
  const { ada, ben, cleo } = await createTeam();
  await createGroup(ada, [ben, cleo], 'Finance');
  const group = await createGroup(ada, [ben, cleo]);
  const page = await openChatsTab(await openApp({ user: ben }));
  const row = getChatRow(page, 'Launch team');
  await holdTimers(page);

  await swipeElement(row, -140);
  await expect(row).toHaveCount(0);
  await expect(getButton(page, 'Archived, 1')).toBeVisible();
  await expect.poll(async () => (await getChatRow(page, 'Finance').boundingBox())?.x).toBe(0);
  await getButton(page, 'Undo').click();
  await swipeElement(row, 140);

  await expect(row).toHaveAccessibleName(/muted/);
  await expect
    .poll(async () => (await getConversationState(ben, group.id)).summary)
    .toMatchObject({ isMuted: true, isArchived: false });
});

test('a search within a chat opens at a message beyond the loaded page', async ({ openApp }) => {
  const { ada, ben, cleo } = await createTeam();
  await sendMessage(cleo, (await createDirectChat(cleo, ada)).id, 'Another café');
  const chat = await createDirectChat(ada, ben);
  await sendMessage(ada, chat.id, 'Meet at Café Müller');
  await Promise.all(
    Array.from({ length: 70 }, (_, index) => sendMessage(ada, chat.id, `Filler ${index}`)),
  );
  const page = await openChatsTab(await openApp({ user: ada }));
  await getChatRow(page, 'Ben Brooks').click();

  await getButton(page, 'Search this chat').click();
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('CAFE');
  const results = page.getByRole('button', { name: /café/i });
  await expect(results).toHaveCount(1);
  await results.click();

  await expect(getMessage(page, 'Meet at Café Müller')).toBeInViewport();
  await expect(getButton(page, 'Chat options')).toBeVisible();
});
