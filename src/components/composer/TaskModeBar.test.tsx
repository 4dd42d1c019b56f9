import { act, screen } from '@testing-library/react-native';

import { conversationId } from '../../../test/support/entityFactories';
import { tapControl, typeText } from '../../../test/support/interactions';
import { group, renderComposer, userIds } from '../../../test/support/renderComposer';

const tomorrowEvening = { utc: '2027-01-13T17:00:00.000Z', zone: 'Europe/Berlin' };

async function typeInTaskMode(text, conversation?) {
  const composer = await renderComposer(conversation);
  await tapControl('Task mode');
  await typeText('Message', text);
  return { ...composer, getTasks: () => composer.getCommands().map(({ task }) => task) };
}

it('shows the chat partner, the typed deadline and the partner’s local time', async () => {
  await typeInTaskMode('Draft brief tomorrow 6pm');

  expect(screen.getByRole('button', { name: 'Responsible: Ben' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Deadline: Tomorrow, 18:00' })).toBeOnTheScreen();
  expect(screen.getByText('Wed, 12:00 for Ben')).toBeOnTheScreen();
  expect(screen.queryByLabelText('At night')).toBeNull();
});

it('marks a deadline that is at night for the assignee', async () => {
  await typeInTaskMode('Draft brief tomorrow 9am');

  expect(screen.getByText('Wed, 03:00 for Ben')).toBeOnTheScreen();
  expect(screen.getByLabelText('At night')).toBeOnTheScreen();
});

it('shows no local time for an assignee with the same offset', async () => {
  await typeInTaskMode('@Jörg draft brief tomorrow', group);

  expect(screen.getByRole('button', { name: 'Responsible: Jörg' })).toBeOnTheScreen();
  expect(screen.queryByText(/for Jörg/)).toBeNull();
});

it('keeps the text when the mode is turned off', async () => {
  const { getCommands } = await typeInTaskMode('See you tomorrow');

  await tapControl('Task mode');
  await tapControl('Send');

  expect(getCommands()).toMatchObject([{ type: 'sendMessage', body: 'See you tomorrow' }]);
});

it('restores the title when the deadline chip is dismissed', async () => {
  const { getTasks } = await typeInTaskMode('Cancel standup on Monday');

  await tapControl('Remove deadline');
  await tapControl('Send');

  expect(getTasks()).toMatchObject([{ title: 'Cancel standup on Monday', deadline: undefined }]);
});

it('assigns to the first mention, and adds later ones as watchers', async () => {
  const { getTasks } = await typeInTaskMode('@Ben Draft brief tomorrow\nAsk @Zoé first', group);

  await tapControl('Send');

  expect(getTasks()).toMatchObject([
    {
      title: 'Draft brief',
      description: 'Ask @Zoé first',
      assigneeId: userIds.ben,
      watcherIds: [userIds.zoe],
      deadline: tomorrowEvening,
    },
  ]);
});

it('sends a task without an assignee only after one is picked', async () => {
  const { getTasks } = await typeInTaskMode('Draft brief', group);

  await tapControl('Send');
  expect(getTasks()).toEqual([]);
  await tapControl('Zoé Marin', 'radio');

  expect(getTasks()).toMatchObject([{ title: 'Draft brief', assigneeId: userIds.zoe }]);
});

it('disables Send when a picked deadline passes', async () => {
  const { device } = await typeInTaskMode('Draft brief');
  await tapControl('Deadline');
  await tapControl('Today, 18:00', 'radio');

  await act(async () => {
    device.clock.advance(3 * 3_600_000);
    device.lifecycle.setForeground(true);
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/Pick a new deadline/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('More options', () => {
  it('carries every field into the Task composer', async () => {
    const text = '@Ben Draft brief tomorrow\nAsk @Zoé first';
    const { getTasks } = await typeInTaskMode(text, group);

    await tapControl('More options');
    await tapControl('Send task');
    await screen.findByText('Task detail');

    expect(getTasks()).toMatchObject([
      {
        title: 'Draft brief',
        description: 'Ask @Zoé first',
        assigneeId: userIds.ben,
        watcherIds: [userIds.zoe],
        deadline: tomorrowEvening,
        card: { conversationId },
      },
    ]);
  });

  it('clears the draft when the Task composer sends the task', async () => {
    const { services } = await typeInTaskMode('@Ben Draft brief', group);

    await tapControl('More options');
    await tapControl('Send task');
    await screen.findByText('Task detail');

    expect(services.drafts.getState().conversations).toEqual({});
  });

  it('keeps task mode and a picked assignee while there is no text', async () => {
    await typeInTaskMode('');
    await tapControl('More options');
    await tapControl('Zoé Marin', 'radio');

    await tapControl('Dismiss');

    expect(screen.getByRole('button', { name: 'Responsible: Zoé' })).toBeOnTheScreen();
  });

  it('returns its changes to task mode when it is closed', async () => {
    const { getTasks } = await typeInTaskMode('Draft brief tomorrow');
    await tapControl('More options');
    await typeText('Description', 'Two pages');
    await tapControl('Zoé Marin', 'radio');

    await tapControl('Dismiss');
    await tapControl('Send');

    expect(getTasks()).toMatchObject([
      {
        title: 'Draft brief',
        description: 'Two pages',
        assigneeId: userIds.zoe,
        deadline: tomorrowEvening,
      },
    ]);
  });
});
