import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocalization } from '../../dev/fakes/createFakeLocalization';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { openChat } from '../support/accountInteractions';
import {
  createDirectChat,
  createGroup,
  createTask,
  createTeam,
  createWriteQuery,
  sendMessage,
} from '../support/apiFactories';
import { futureDate, openTaskComposer, waitForSentTask } from '../support/composerInteractions';
import { openTab, tapControl, typeText } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const typedDeadline = `${futureDate} 6pm`;
const berlinDeadline = {
  deadlineUtc: `${futureDate}T17:00:00.000Z`,
  deadlineZone: 'Europe/Berlin',
};

afterEach(() => jest.restoreAllMocks());

async function renderChatWithBen() {
  const { ada, ben } = await createTeam();
  const chat = await createDirectChat(ada, ben);
  await sendMessage(ada, chat.id, 'Morning!');
  const device = await renderApp(ada);
  await openChat('Ben Brooks');
  return { ada, ben, device };
}

describe('the number of taps for a task with a deadline', () => {
  it('is 2 in a direct chat', async () => {
    const { ada, ben } = await renderChatWithBen();
    const press = jest.spyOn(fireEvent, 'press');

    await tapControl('Task mode');
    await typeText('Message', `Draft brief ${typedDeadline}`);
    await tapControl('Send');

    const task = await waitForSentTask(ada, 'Draft brief');
    expect(task).toMatchObject({ assigneeId: ben.id, ...berlinDeadline });
    expect(press).toHaveBeenCalledTimes(2);
  });

  it('is 3 in a group, with a mention', async () => {
    const { ada, ben, cleo } = await createTeam();
    await createGroup(ada, [ben, cleo]);
    await renderApp(ada);
    await openChat('Launch team');
    const press = jest.spyOn(fireEvent, 'press');

    await tapControl('Task mode');
    await typeText('Message', '@cl');
    await tapControl('Mention Cleo Chandra');
    await typeText('Message', `@Cleo Chandra Draft brief ${typedDeadline}`);
    await tapControl('Send');

    const task = await waitForSentTask(ada, 'Draft brief');
    expect(task).toMatchObject({ assigneeId: cleo.id, ...berlinDeadline });
    expect(press).toHaveBeenCalledTimes(3);
  });

  it('is 3 from "+", with a recent assignee', async () => {
    const { ada, cleo } = await createTeam();
    await createTask(ada, cleo, { title: 'Earlier task' });
    await renderApp(ada);
    await openTab('Tasks');
    const press = jest.spyOn(fireEvent, 'press');

    await tapControl('New task');
    await typeText('Task title', `Draft brief ${typedDeadline}`);
    await tapControl('Cleo Chandra', 'radio');
    await tapControl('Send task');

    const task = await waitForSentTask(ada, 'Draft brief');
    expect(task).toMatchObject({ assigneeId: cleo.id, ...berlinDeadline });
    expect(press).toHaveBeenCalledTimes(3);
  });
});

it('shows a new task in its chat before the server has answered', async () => {
  await renderChatWithBen();
  await tapControl('Task mode');
  await typeText('Message', 'Draft brief');

  // Nothing is awaited after the tap, so no response can have arrived.
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText('Draft brief')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Task mode' })).toBeCollapsed();
});

it('updates the draft in the chat list only when the conversation is left', async () => {
  await renderChatWithBen();
  const name = /Draft: Half a thought/;

  await typeText('Message', 'Half a thought');
  expect(screen.queryByLabelText(name, { includeHiddenElements: true })).toBeNull();
  await tapControl('Back');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('keeps the text and task mode over a restart', async () => {
  const { device } = await renderChatWithBen();
  await tapControl('Task mode');
  await typeText('Message', 'Draft brief tomorrow');

  await restartApp(device);
  await openChat('Ben Brooks');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Draft brief tomorrow');
  expect(screen.getByRole('button', { name: 'Task mode' })).toBeExpanded();
});

it('takes a deadline in the profile’s timezone on a device that is set to another', async () => {
  const { ada } = await createTeam();
  await ada.api.updateProfile({ query: createWriteQuery(), body: { isTimezoneAutomatic: false } });
  ada.session.profile = (await ada.api.getProfile()).data;
  const localization = createFakeLocalization();
  localization.setTimezone('Asia/Tokyo');
  const DateTimePicker = jest.fn(FakeDateTimePicker);
  await renderApp(ada, { localization, DateTimePicker });

  await openTaskComposer();
  await typeText('Task title', `Draft brief ${typedDeadline}`);
  await tapControl('Pick date and time');
  await tapControl('Confirm date and time');
  await tapControl('Me', 'radio');
  await tapControl('Send task');

  expect(DateTimePicker.mock.lastCall[0].timezone).toBe('Europe/Berlin');
  expect(await waitForSentTask(ada, 'Draft brief')).toMatchObject(berlinDeadline);
});
