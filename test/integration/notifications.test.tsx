import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeSocket } from '../../dev/fakes/createFakeSocket';
import {
  createDirectChat,
  createTask,
  createTeam,
  createWorkspace,
  sendMessage,
} from '../support/apiFactories';
import { tapControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function renderAppWithFakeSocket(user) {
  const socket = createFakeSocket();
  await renderApp(user, { clock: createFakeClock(Date.now()), createSocket: () => socket });
  return {
    receiveNotification: (data) =>
      act(async () => socket.receiveEvent('notification:new', { title: 'Ben', body: 'Hi', data })),
  };
}

it('opens the message of a banner in another workspace', async () => {
  const { workspaceId, ada, ben } = await createTeam();
  const chat = await createDirectChat(ben, ada);
  const message = await sendMessage(ben, chat.id, 'Morning!');
  await createWorkspace(ada, 'Field team');
  const { receiveNotification } = await renderAppWithFakeSocket(ada);
  await receiveNotification({ workspaceId, conversationId: chat.id, messageId: message.id });

  await tapControl(/^Notification from Ops/);

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Morning!/);
});

it('shows no banner for the open task, also after leaving it', async () => {
  const { workspaceId, ada, ben } = await createTeam();
  const { id: taskId, conversationId } = await createTask(ben, ada);
  const { receiveNotification } = await renderAppWithFakeSocket(ada);
  await tapControl(/^Ben assigned you/);
  await screen.findByLabelText('Message');

  await receiveNotification({ workspaceId, conversationId, taskId });

  expect(screen.queryByLabelText('Close notification')).toBeNull();
  await tapControl('Back');
  await screen.findByRole('heading', { name: 'Feed' });
  expect(screen.queryByLabelText('Close notification')).toBeNull();
});
