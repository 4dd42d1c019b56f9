import { screen } from '@testing-library/react-native';

import { createGroup, createTeam, createWriteQuery, sendMessage } from '../support/apiFactories';
import { openTab, setOnline, tapControl } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

async function openGroup() {
  await openTab('Chats');
  await tapControl(/^Launch team/);
  await screen.findByTestId('message-list');
}

it('shows every change that was made while the app was offline', async () => {
  const { ada, ben, cleo } = await createTeam();
  const { id: conversationId } = await createGroup(ben, [ada, cleo]);
  const edited = await sendMessage(ben, conversationId, 'Launch on Tuesday');
  const deleted = await sendMessage(ben, conversationId, 'Wrong chat');
  const own = await sendMessage(ada, conversationId, 'Press kit is live');
  const device = await renderApp(ada);
  await openGroup();
  await screen.findByText('Wrong chat');
  await setOnline(device, false);

  await ben.api.editMessage({
    path: { messageId: edited.id },
    query: createWriteQuery(),
    body: { body: 'Launch on Thursday' },
  });
  await ben.api.deleteMessage({ path: { messageId: deleted.id }, query: createWriteQuery() });
  await ben.api.setReaction({
    path: { messageId: own.id },
    query: createWriteQuery(),
    body: { emoji: '🎉', isActive: true },
  });
  await ben.api.markConversationRead({
    path: { conversationId },
    query: createWriteQuery(),
    body: { lastReadAt: own.createdAt },
  });
  await cleo.api.removeParticipant({
    path: { conversationId, userId: cleo.id },
    query: createWriteQuery(),
  });
  await setOnline(device, true);

  expect(await screen.findByText('Cleo left')).toBeOnTheScreen();
  expect(await screen.findByText('2 members')).toBeOnTheScreen();
  expect(screen.getByText('Launch on Thursday')).toBeOnTheScreen();
  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Wrong chat')).toBeNull();
  expect(screen.getByLabelText('🎉 1 reaction')).toBeOnTheScreen();
  expect(screen.getByLabelText('Read')).toBeOnTheScreen();
});

it('opens recent history offline after a cold start', async () => {
  const { ada, ben, cleo } = await createTeam();
  const group = await createGroup(ben, [ada, cleo]);
  await sendMessage(ben, group.id, 'Press kit is live');
  await sendMessage(cleo, group.id, 'Shipping is confirmed');
  const device = await renderApp(ada);
  await openGroup();
  await screen.findByText('Press kit is live');

  await setOnline(device, false);
  await restartApp(device);
  await openGroup();

  expect(await screen.findByText('Press kit is live')).toBeOnTheScreen();
  expect(screen.getByText('Shipping is confirmed')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
