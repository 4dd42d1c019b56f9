import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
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
import {
  getConversationState,
  listChats,
  saveMessage,
  updateChatSettings,
} from '../support/chatFactories';
import { openTab, setOnline, tapControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function selectRowAction(title: string, actionLabel: string) {
  fireEvent(await findButton(title), 'longPress');
  fireEvent.press(await screen.findByText(actionLabel));
}

describe('the chat list', () => {
  it('counts one unread message of two after a deletion, and none after opening', async () => {
    const { ada, ben } = await createTeam();
    await renderApp(ben);
    await openTab('Chats');
    const chat = await createDirectChat(ada, ben);
    await sendMessage(ada, chat.id, 'First');
    const second = await sendMessage(ada, chat.id, 'Second');
    await findButton('Ada Adler, 2 unread, Second');

    await ada.api.deleteMessage({ path: { messageId: second.id }, query: createWriteQuery() });
    await tapControl('Ada Adler, 1 unread, Message deleted');
    await waitFor(async () =>
      expect((await getConversationState(ben, chat.id)).summary.unreadCount).toBe(0),
    );
    await tapControl('Back');

    expect(await findButton('Ada Adler, Message deleted')).toBeOnTheScreen();
  });

  it('counts a muted chat as unread only after a mention', async () => {
    const { ada, ben, cleo } = await createTeam();
    const group = await createGroup(ada, [ben, cleo]);
    await sendMessage(ada, group.id, 'Morning');
    await renderApp(ben);
    await openTab('Chats');
    await screen.findByLabelText('Unread, 1');

    await selectRowAction('Launch team', 'Mute');
    expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();

    await sendMessage(ada, group.id, `<@${ben.id}> look`);
    await tapControl('Unread, 1', 'radio');
    expect(
      await findButton('Launch team, 2 unread, mentions you, muted, Ada: @Ben Brooks look'),
    ).toBeOnTheScreen();
  });

  it('unarchives a chat on a new message unless it is muted', async () => {
    const { ada, ben, cleo } = await createTeam();
    const group = await createGroup(ada, [ben, cleo]);
    const mutedGroup = await createGroup(ada, [ben, cleo], 'Coffee corner');
    await updateChatSettings(ben, group.id, { isArchived: true });
    await updateChatSettings(ben, mutedGroup.id, { isArchived: true, isMuted: true });
    await renderApp(ben);
    await openTab('Chats');
    await findButton('Archived, 2');

    await sendMessage(ada, mutedGroup.id, 'Cake');
    await sendMessage(ada, group.id, 'Shipped');

    expect(await findButton('Launch team, 1 unread, Ada: Shipped')).toBeOnTheScreen();
    await tapControl('Archived, 1');
    expect(await findButton('Coffee corner, 1 unread, muted, Ada: Cake')).toBeOnTheScreen();
  });
});

describe('new chats', () => {
  it('starts a direct chat offline and delivers its message on reconnect', async () => {
    const { ada, cleo } = await createTeam();
    const device = await renderApp(ada);
    await openTab('Chats');
    await tapControl('Start a chat');
    await findButton('Cleo Chandra');
    await setOnline(device, false);

    await tapControl('Cleo Chandra');
    await typeText('Message', 'Hello');
    await tapControl('Send');
    await tapControl('Back');
    expect(await findButton('Cleo Chandra, Hello, Sending')).toBeOnTheScreen();

    await setOnline(device, true);
    await findButton('Cleo Chandra, Hello, Sent');
    expect(await listChats(cleo)).toMatchObject([{ summary: { lastMessage: { body: 'Hello' } } }]);
  });

  it('creates a group offline, and Back returns to the list', async () => {
    const { ada, cleo } = await createTeam();
    const device = await renderApp(ada);
    await openTab('Chats');
    await tapControl('Start a chat');
    await tapControl('New group');
    await setOnline(device, false);

    await typeText('Group name', ' Offsite ');
    await tapControl('Ben Brooks', 'checkbox');
    await tapControl('Cleo Chandra', 'checkbox');
    await tapControl('Create group');
    await screen.findByText('3 members');
    await tapControl('Back');
    expect(await findButton(/^Offsite, .*Sending$/)).toBeOnTheScreen();

    await setOnline(device, true);
    await waitFor(async () =>
      expect(await listChats(cleo)).toMatchObject([{ conversation: { name: 'Offsite' } }]),
    );
  });
});

describe('chat info', () => {
  it('lists only the tasks between the two users', async () => {
    const { ada, ben, cleo } = await createTeam();
    await createTask(ada, ben, { title: 'Task for Ben' });
    await createTask(ben, ada, { title: 'Task for Ada' });
    await createTask(ada, cleo, { title: 'Task for Cleo', watcherIds: [ben.id] });
    await sendMessage(ben, (await createDirectChat(ben, ada)).id, 'Hello');
    await renderApp(ada);
    await openTab('Chats');

    await selectRowAction('Ben Brooks', 'Chat info');

    expect(await screen.findByText('Task for Ben')).toBeOnTheScreen();
    expect(await screen.findByText('Task for Ada')).toBeOnTheScreen();
    expect(screen.queryByText('Task for Cleo')).toBeNull();
  });

  it('lets any participant add a member and leave', async () => {
    const { ada, ben, cleo } = await createTeam();
    const dan = await addMember(ada, await createTestUser({ displayName: 'Dan Diaz' }));
    const group = await createGroup(ada, [ben, cleo]);
    await renderApp(ben);
    await openTab('Chats');
    await selectRowAction('Launch team', 'Group info');

    await tapControl('Add members');
    await tapControl('Dan Diaz', 'checkbox');
    await tapControl('Add to group');
    await tapControl('Leave group');
    await screen.findByText('Leave Launch team?');
    await tapControl('Leave group');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    await waitFor(async () => {
      const { participants } = (await getConversationState(ada, group.id)).conversation;
      expect(new Set(participants.map(({ userId }) => userId))).toEqual(
        new Set([ada.id, cleo.id, dan.id]),
      );
    });
  });
});

describe('search', () => {
  it('opens a match from a task chat in Task detail, at the message', async () => {
    const { ada, ben } = await createTeam();
    const task = await createTask(ada, ben);
    await sendMessage(ada, task.conversationId, 'Ask the Zürich office');
    await sendMessage(ada, task.conversationId, 'Thanks');
    const clock = createFakeClock(Date.now());
    await renderApp(ben, { clock });
    await openTab('Chats');

    await typeText('Search chats and messages', 'ZURICH');
    await act(async () => clock.advance(250));
    await tapControl('Draft brief, Ada: Ask the Zürich office');

    const highlightedMessage = await screen.findByTestId('highlighted-message');
    expect(within(highlightedMessage).getByText(/Ask the Zürich office/)).toBeOnTheScreen();
    expect(screen.getByText('Open')).toBeOnTheScreen();
  });

  it('matches cached chats offline, and adds the messages on reconnect', async () => {
    const { ada, ben, cleo } = await createTeam();
    const group = await createGroup(ada, [ben, cleo]);
    await sendMessage(ben, group.id, 'The launch moved');
    const device = await renderApp(ada);
    await openTab('Chats');
    await findButton('Launch team');
    await setOnline(device, false);

    await typeText('Search chats and messages', 'launch');
    expect(await findButton('Launch team, 1 unread, Ben: The launch moved')).toBeOnTheScreen();
    expect(screen.getByText('Searching messages needs a connection.')).toBeOnTheScreen();

    await setOnline(device, true);
    expect(await findButton('Launch team, Ben: The launch moved')).toBeOnTheScreen();
  });
});

it('forwards a message to a group and to a member without a chat', async () => {
  const { ada, ben, cleo } = await createTeam();
  await createGroup(ada, [ben, cleo]);
  await sendMessage(ben, (await createDirectChat(ben, ada)).id, 'Room 4 is free');
  await renderApp(ada);
  await openTab('Chats');
  await tapControl('Ben Brooks');

  fireEvent(await screen.findByText(/^Room 4 is free/), 'longPress');
  await tapControl('Forward');
  await tapControl('Launch team', 'checkbox');
  await tapControl('Cleo Chandra', 'checkbox');
  await tapControl('Forward');

  const expectedChat = {
    summary: { lastMessage: { body: 'Room 4 is free', senderId: ada.id, isForwarded: true } },
  };
  await waitFor(async () =>
    expect(await listChats(cleo)).toMatchObject([expectedChat, expectedChat]),
  );
});

describe('saved messages', () => {
  async function openSavedMessages() {
    const { ada, ben } = await createTeam();
    const message = await sendMessage(ben, (await createDirectChat(ben, ada)).id, 'Door code 4711');
    await saveMessage(ada, message.id);
    await renderApp(ada, { clock: createFakeClock(Date.now()) });
    await openTab('Chats');
    await tapControl('Chats menu');
    await tapControl('Saved messages');
  }

  it('opens a message in its chat', async () => {
    await openSavedMessages();

    await tapControl('Door code 4711');

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Door code 4711/);
  });

  it('restores a removed message with Undo', async () => {
    await openSavedMessages();
    await tapControl('Remove from saved');
    await screen.findByText('Nothing saved yet');

    await tapControl('Undo');

    expect(await screen.findByText('Door code 4711')).toBeOnTheScreen();
  });
});
