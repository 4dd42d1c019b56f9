import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import {
  createGroup,
  createTask,
  createTeam,
  getTask,
  performTaskAction,
  sendMessage,
} from '../support/apiFactories';
import { openTab, setOnline, tapControl, tapWithoutFlush, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderTaskDetail } from '../support/taskInteractions';

const minuteMs = 60_000;

describe('the Tasks tab', () => {
  it('marks a task as overdue when its deadline passes, without a request', async () => {
    const { ada, ben } = await createTeam();
    const clock = createFakeClock(Date.now());
    const utc = new Date(clock.getNow() + 2 * minuteMs).toISOString();
    await createTask(ada, ben, { deadline: { utc, zone: ada.timezone } });
    const device = await renderApp(ada, { clock });
    await openTab('Tasks');
    await screen.findByText('Draft brief');
    await setOnline(device, false);
    expect(screen.queryByText(/^Overdue/)).toBeNull();

    await act(async () => clock.advance(minuteMs));
    await act(async () => clock.advance(minuteMs));
    await act(async () => clock.advance(minuteMs));

    expect(screen.getByText(/^Overdue · /)).toHaveStyle({ color: '#B91C1C' });
  });

  it('first opens on Received for a member who has sent nothing', async () => {
    const { ada, ben } = await createTeam();
    await createTask(ada, ben);
    await renderApp(ben);

    await openTab('Tasks');

    expect(
      await screen.findByRole('radio', { name: 'Received, 1', checked: true }),
    ).toBeOnTheScreen();
  });

  it('keeps a chosen filter when the first task arrives', async () => {
    const { ada, ben } = await createTeam();
    await renderApp(ben);
    await openTab('Tasks');
    await tapControl('Completed, 0', 'radio');

    await createTask(ada, ben);

    expect(await screen.findByRole('radio', { name: 'Received, 1' })).not.toBeChecked();
  });

  it('counts a new message on the row of its task', async () => {
    const { ada, ben } = await createTeam();
    const task = await createTask(ada, ben);
    await renderApp(ada);
    await openTab('Tasks');

    await sendMessage(ben, task.conversationId, 'Which template?');

    expect(
      await screen.findByLabelText('Draft brief, Open, To Ben Brooks, 0%, 1 unread'),
    ).toBeOnTheScreen();
  });

  it('keeps a task under "To rate" after its rating is sent, until the filter is left', async () => {
    const { ada, ben } = await createTeam();
    const task = await createTask(ada, ben);
    await performTaskAction(ben, task.id, { type: 'complete' });
    const clock = createFakeClock(Date.now());
    await renderApp(ada, { clock });
    await openTab('Tasks');
    await tapControl('Completed, 1', 'radio');

    await tapControl(/^4 stars/, 'radio');
    await act(async () => clock.advance(5000));

    await waitFor(async () => expect((await getTask(ada, task.id)).rating?.stars).toBe(4));
    expect(screen.getByText('To rate')).toBeOnTheScreen();
    await tapControl('Sent, 0', 'radio');
    await tapControl('Completed, 1', 'radio');
    expect(screen.queryByText('To rate')).toBeNull();
  });

  it('searches the cache at once, then adds the matches that only the server has', async () => {
    const { ada, ben } = await createTeam();
    await createTask(ada, ben, { title: 'Sign the old lease' });
    await Promise.all(Array.from({ length: 50 }, () => createTask(ada, ben)));
    await createTask(ada, ben, { title: 'Renew the lease' });
    const clock = createFakeClock(Date.now());
    await renderApp(ada, { clock });
    await openTab('Tasks');
    await screen.findByText('Renew the lease');

    await typeText('Search tasks', ' LÉASE ');

    expect(screen.getByText('Renew the lease')).toBeOnTheScreen();
    expect(screen.queryByText(/Draft brief|Sign the old lease/)).toBeNull();
    await act(async () => clock.advance(250));
    expect(await screen.findByText('Sign the old lease')).toBeOnTheScreen();
  });
});

describe('Task detail', () => {
  it('shows the creator’s zone through an accessibility action', async () => {
    const { ada, ben } = await createTeam();
    const deadline = { utc: '2099-01-13T17:00:00.000Z', zone: 'Europe/Berlin' };
    await renderTaskDetail(ben, await createTask(ada, ben, { deadline }));

    fireEvent(
      screen.getByLabelText('Deadline, your time: 13 Jan 2099, 12:00'),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'showCreatorZone' },
      },
    );

    expect(screen.getByText('13 Jan 2099, 18:00 in Berlin')).toBeOnTheScreen();
  });

  it('copies the link of the task', async () => {
    const { ada, ben } = await createTeam();
    const task = await createTask(ada, ben);
    const device = await renderTaskDetail(ben, task);

    await tapControl('Task options');
    await tapControl('Copy link');

    await screen.findByText(/^Link copied/);
    expect(await device.clipboard.getText()).toBe(`baton://tasks/${task.id}`);
  });

  it('closes to the assignee when the task is reassigned', async () => {
    const { ada, ben, cleo } = await createTeam();
    const task = await createTask(ada, ben);
    await renderTaskDetail(ben, task);

    await performTaskAction(ada, task.id, { type: 'reassign', assigneeId: cleo.id });

    expect(await screen.findByText('You don’t have access to this task')).toBeOnTheScreen();
  });
});

describe('a task card', () => {
  async function renderCard(viewerName: 'ada' | 'ben' | 'cleo') {
    const team = await createTeam();
    const group = await createGroup(team.ada, [team.ben, team.cleo]);
    const card = { conversationId: group.id, messageId: randomUUID() };
    const task = await createTask(team.ada, team.ben, { card });
    await renderApp(team[viewerName]);
    await openTab('Chats');
    await tapControl(/^Launch team/);
    return { ...team, task };
  }

  it('lets the assignee accept in one tap', async () => {
    const { ada, task } = await renderCard('ben');

    await tapWithoutFlush('Accept Draft brief');

    expect(screen.getByText('In progress')).toBeOnTheScreen();
    await waitFor(async () => expect((await getTask(ada, task.id)).status).toBe('in_progress'));
  });

  it('tells a participant who is not involved only who assigned a task to whom', async () => {
    await renderCard('cleo');

    expect(await screen.findByText('Ada assigned a task to Ben')).toBeOnTheScreen();
    expect(screen.queryByText(/Draft brief/, { includeHiddenElements: true })).toBeNull();
  });
});
