import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPendingTask } from '@/services/outbox/pending/pendingTasks';

import { pickDateAndTime } from '../../../test/support/composerInteractions';
import { buildTask, conversationId, workspaceId } from '../../../test/support/entityFactories';
import { tapControl, typeText } from '../../../test/support/interactions';
import { renderComposer, userIds } from '../../../test/support/renderComposer';

const tomorrowEvening = { utc: '2027-01-13T17:00:00.000Z', zone: 'Europe/Berlin' };
const pastDeadline = { utc: '2027-01-11T17:00:00.000Z', zone: 'Europe/Berlin' };

describe('a new task', () => {
  async function openComposer(prefill?) {
    const { actions, getCommands } = await renderComposer();
    await act(async () => actions.openTaskComposer(prefill));
    return { actions, getTasks: () => getCommands().map(({ task }) => task) };
  }

  it('takes its title, deadline and description from a message', async () => {
    const text = 'Call the courier tomorrow\nThey close at five';
    const { getTasks } = await openComposer({ text, assigneeId: userIds.ben });

    await tapControl('Send task');

    expect(getTasks()).toMatchObject([
      { title: 'Call the courier', description: 'They close at five', deadline: tomorrowEvening },
    ]);
  });

  it('names each missing field until it is filled', async () => {
    await openComposer();

    await tapControl('Send task');
    expect(screen.getAllByRole('alert')).toHaveLength(2);
    await act(async () => fireEvent.changeText(screen.getByLabelText('Task title'), 'Draft brief'));

    expect(screen.getByRole('alert')).toHaveTextContent('Choose who is responsible.');
  });

  it('accepts a title of 140 emoji', async () => {
    const { getTasks } = await openComposer({ assigneeId: userIds.ben });

    await typeText('Task title', '🎉'.repeat(140));
    await tapControl('Send task');

    expect(getTasks()).toMatchObject([{ title: '🎉'.repeat(140) }]);
  });

  it('refuses a title of 141 emoji', async () => {
    const { getTasks } = await openComposer({ assigneeId: userIds.ben });

    await typeText('Task title', '🎉'.repeat(141));
    await tapControl('Send task');

    expect(screen.getByText('141 / 140')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/up to 140 characters/);
    expect(getTasks()).toEqual([]);
  });

  it('is sent once for a double tap', async () => {
    const { getTasks } = await openComposer({ text: 'Draft brief', assigneeId: userIds.ben });
    const sendButton = await screen.findByRole('button', { name: 'Send task' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(getTasks()).toHaveLength(1);
  });

  it('is restored after the sheet was dismissed', async () => {
    const { actions, getTasks } = await openComposer();
    await typeText('Task title', 'Draft brief');
    await tapControl('Ben Brooks', 'radio');
    await tapControl('Tomorrow', 'radio');
    await tapControl('Dismiss');

    await act(async () => actions.openTaskComposer());
    await tapControl('Send task');

    expect(getTasks()).toMatchObject([
      { title: 'Draft brief', assigneeId: userIds.ben, deadline: tomorrowEvening },
    ]);
  });
});

describe('an edit', () => {
  const overdueTask = buildTask({
    title: 'Cancel standup on Monday',
    deadlineUtc: pastDeadline.utc,
  });

  async function openEditor() {
    const { actions, getCommands } = await renderComposer();
    await act(async () => actions.openTaskEditor(overdueTask));
    return { getUpdates: () => getCommands().map(({ update }) => update) };
  }

  it('sends only the changed field, and accepts the unchanged past deadline', async () => {
    const { getUpdates } = await openEditor();

    await typeText('Description', 'Tell everyone');
    await tapControl('Save changes');

    expect(getUpdates()).toEqual([{ description: 'Tell everyone' }]);
  });

  it('removes the deadline', async () => {
    const { getUpdates } = await openEditor();

    await tapControl('Remove deadline');
    await tapControl('Save changes');

    expect(getUpdates()).toEqual([{ removeDeadline: true }]);
  });

  it('refuses another past deadline', async () => {
    const { getUpdates } = await openEditor();

    await pickDateAndTime('2027-01-12T08:00:00.000Z');
    await tapControl('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/Pick a new deadline/);
    expect(getUpdates()).toEqual([]);
  });

  it('keeps the assignee of an unsent task that was reassigned after its draft was stored', async () => {
    const { actions, services, getCommands } = await renderComposer();
    const task = buildTask();
    const request = { id: task.id, title: task.title, assigneeId: task.assigneeId };
    services.outbox.enqueueCommand({
      type: 'createTask',
      workspaceId,
      conversationId,
      task: request,
    });
    await act(async () => actions.openTaskEditor(task));
    await typeText('Description', 'Two pages');
    await tapControl('Dismiss');

    await act(async () => actions.openTaskEditor({ ...task, assigneeId: userIds.zoe }));
    await tapControl('Save changes');

    expect(getCommands()).toMatchObject([
      { task: { description: 'Two pages', assigneeId: userIds.zoe } },
    ]);
  });

  it('closes without a command when nothing changed', async () => {
    const { getUpdates } = await openEditor();

    await tapControl('Save changes');

    expect(screen.queryByLabelText('Task title')).toBeNull();
    expect(getUpdates()).toEqual([]);
  });
});

describe('a repair', () => {
  const card = { conversationId, messageId: 'card' };
  const task = { id: 'task', title: 'Draft brief', assigneeId: userIds.ben, card };
  const target = { conversationId: 'task-chat', taskId: task.id };

  async function openRepair({ code, deadline = undefined, laterCommands = [] }) {
    const { actions, services, getCommands } = await renderComposer();
    const command = {
      type: 'createTask',
      workspaceId,
      conversationId: target.conversationId,
      task: { ...task, deadline },
    };
    const failure = { code, status: 422 };
    const entry = { clientId: 'creation', sequence: 1, attemptCount: 1, command, failure };
    services.outbox.store.setState({ entries: [entry] });
    laterCommands.forEach((laterCommand) => services.outbox.enqueueCommand(laterCommand));
    await act(async () => actions.openTaskEditor(createPendingTask(command, userIds.ada, '')));
    return { getCommands };
  }

  it('asks at once for a new deadline', async () => {
    await openRepair({ code: 'deadline_in_past', deadline: pastDeadline });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Pick a new deadline/);
  });

  it('replaces the creation and its queued edit, and keeps its queued message', async () => {
    const message = { type: 'sendMessage', ...target, messageId: 'note', body: 'Two pages' };
    const edit = { type: 'updateTask', ...target, update: { deadline: pastDeadline } };
    const { getCommands } = await openRepair({
      code: 'deadline_in_past',
      deadline: pastDeadline,
      laterCommands: [edit, message],
    });

    await tapControl('Tomorrow', 'radio');
    await tapControl('Send task');

    expect(getCommands()).toMatchObject([
      { task: { ...task, deadline: tomorrowEvening } },
      message,
    ]);
  });

  it('drops the card of a chat that the user is no longer in', async () => {
    const { getCommands } = await openRepair({ code: 'not_participant' });

    await tapControl('Send task');

    expect(getCommands()).toMatchObject([{ task: { ...task, card: undefined } }]);
  });
});
