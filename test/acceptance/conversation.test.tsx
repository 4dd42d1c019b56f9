import { screen } from '@testing-library/react-native';

import { createTask, createTeam, listMessages } from '../support/apiFactories';
import { openTab, setOnline, tapControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('check 9: a text sent offline shows sending, then sent, and arrives once', async () => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  const device = await renderApp(ada);
  await openTab('Tasks');
  await tapControl(/^Draft brief/);
  await screen.findByText('You assigned this task to Ben');
  await setOnline(device, false);

  await typeText('Message', 'On the train, more soon.');
  await tapControl('Send');
  expect(await screen.findByRole('img', { name: 'Sending' })).toBeOnTheScreen();
  await setOnline(device, true);

  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
  expect(screen.getAllByText('On the train, more soon.')).toHaveLength(1);
  const messages = await listMessages(ben, task.conversationId);
  expect(messages.filter(({ kind }) => kind === 'text')).toMatchObject([
    { body: 'On the train, more soon.' },
  ]);
});
