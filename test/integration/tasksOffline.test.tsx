import { screen, waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { sendText } from '../support/accountInteractions';
import {
  createTask,
  createTeam,
  listMessages,
  performTaskAction,
  type TestUser,
} from '../support/apiFactories';
import { futureDate, pickDateAndTime } from '../support/composerInteractions';
import { openTab, setOnline, tapControl, typeText } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import { renderTaskDetail } from '../support/taskInteractions';

/** Returns each task that the server has for `user`, with the content of its chat. */
async function listStoredTasks(user: TestUser) {
  const { data } = await user.api.listTasks({ path: { workspaceId: user.workspaceId } });
  return Promise.all(
    data.tasks.map(async ({ title, progress, conversationId }) => {
      const messages = await listMessages(user, conversationId);
      const chat = messages.map((message) => message.systemEvent?.type ?? message.body);
      return { title, progress, chat };
    }),
  );
}

async function createOwnTaskOffline(device: FakeDevice, text: string) {
  await openTab('Tasks');
  await screen.findByLabelText('Sent, 0');
  await tapControl('New task');
  await tapControl('Me', 'radio');
  await setOnline(device, false);
  await typeText('Task title', text);
  await tapControl('Send task');
}

it('lists and counts a task made offline, and sends it once with what followed', async () => {
  const { ada } = await createTeam();
  const device = await renderApp(ada);

  await createOwnTaskOffline(device, 'Book the venue');
  await sendText('Ask about parking');
  await tapControl('25%', 'radio');
  await tapControl('Back');

  expect(
    await screen.findByLabelText('Book the venue, In progress, To yourself, 25%, Waiting to send'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Sent, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('In progress, 1')).toBeOnTheScreen();
  await setOnline(device, true);
  await screen.findByLabelText('Book the venue, In progress, To yourself, 25%');
  expect(await listStoredTasks(ada)).toEqual([
    {
      title: 'Book the venue',
      progress: 25,
      chat: ['task_assigned', 'Ask about parking', 'task_progress_changed'],
    },
  ]);
});

it('keeps an offline message and task action over a restart, and sends each once', async () => {
  const { ada, ben } = await createTeam();
  const device = await renderTaskDetail(ben, await createTask(ada, ben));
  await setOnline(device, false);
  await sendText('Halfway there');
  await tapControl('50%', 'radio');

  await restartApp(device);

  await openTab('Tasks');
  await tapControl('In progress, 1', 'radio');
  await screen.findByLabelText('Draft brief, In progress, From Ada Adler, 50%, Waiting to send');
  await setOnline(device, true);
  await screen.findByLabelText('Draft brief, In progress, From Ada Adler, 50%');
  expect(await listStoredTasks(ada)).toEqual([
    {
      title: 'Draft brief',
      progress: 50,
      chat: ['task_assigned', 'Halfway there', 'task_progress_changed'],
    },
  ]);
});

it('shows the current state and the reason when the task changed before an action arrived', async () => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  const device = await renderTaskDetail(ben, task);
  await setOnline(device, false);
  await tapControl('Complete');
  await performTaskAction(ada, task.id, { type: 'cancel' });

  await setOnline(device, true);

  expect(
    await screen.findByText('This task changed in the meantime, so that is no longer possible.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({
    now: 0,
  });
});

it('no longer finds a task that was reassigned while offline', async () => {
  const { ada, ben, cleo } = await createTeam();
  const task = await createTask(ada, ben, { title: 'Sign the lease' });
  // A list prefetches the chats of its first ten rows, and a refusal would also purge the task.
  await Promise.all(Array.from({ length: 10 }, () => createTask(ada, ben)));
  const device = await renderApp(ben, { clock: createFakeClock(Date.now()) });
  await screen.findAllByText('Draft brief');
  await openTab('Tasks');
  await setOnline(device, false);
  await performTaskAction(ada, task.id, { type: 'reassign', assigneeId: cleo.id });
  // The clock does not advance, so a changed query is never sent and shows only cached matches.
  await typeText('Search tasks', 'lea');
  await typeText('Search tasks', 'lease');
  await screen.findByLabelText(/^Sign the lease, /);

  await setOnline(device, true);

  await waitFor(() => expect(screen.queryAllByLabelText(/^Sign the lease, /).length).toBe(0));
});

it('keeps the text and the messages of a task whose deadline passed while offline', async () => {
  const { ada } = await createTeam();
  const threeHoursAgo = Date.now() - 3 * 3_600_000;
  const device = await renderApp(ada, { clock: createFakeClock(threeHoursAgo) });
  await createOwnTaskOffline(device, 'Call the bank in 2 hours');
  await sendText('Ask about the fee');
  await setOnline(device, true);

  await tapControl('Pick a new deadline');
  await pickDateAndTime(`${futureDate}T17:00:00.000Z`);
  await tapControl('Send task');

  await waitFor(async () =>
    expect(await listStoredTasks(ada)).toEqual([
      { title: 'Call the bank', progress: 0, chat: ['task_assigned', 'Ask about the fee'] },
    ]),
  );
});
