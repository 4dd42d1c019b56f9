import { screen, waitFor } from '@testing-library/react-native';

import { createTask, createTeam, getTask, performTaskAction } from '../support/apiFactories';
import { openLink, tapControl, tapWithoutFlush } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderTaskDetail } from '../support/taskInteractions';

it('check 5: one tap on the 50 chip starts the task and tells its creator', async () => {
  const { workspaceId, ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  await renderTaskDetail(ben, task);

  await tapWithoutFlush('50%', 'radio');

  expect(screen.getByText('In progress')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({
    now: 50,
  });
  await waitFor(async () => {
    const { data } = await ada.api.listFeedItems({ path: { workspaceId } });
    expect(data.feedItems).toMatchObject([{ type: 'progress_changed', taskId: task.id }]);
  });
  expect(await getTask(ada, task.id)).toMatchObject({ status: 'in_progress', progress: 50 });
});

it('check 6: Complete finishes a task at 75%, and its creator sees Rate', async () => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  await performTaskAction(ben, task.id, { type: 'set_progress', progress: 75 });
  await renderTaskDetail(ben, task);

  await tapWithoutFlush('Complete');

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Progress' })).toHaveAccessibilityValue({
    now: 100,
  });
  await waitFor(async () =>
    expect(await getTask(ada, task.id)).toMatchObject({ status: 'completed', progress: 100 }),
  );
  screen.unmount();
  await renderTaskDetail(ada, task);
  expect(screen.getByText('Rate this work')).toBeOnTheScreen();
  await tapControl('Task options');
  expect(await screen.findByRole('button', { name: 'Rate' })).toBeOnTheScreen();
});

it('check 8: a member who is not involved is denied the task and does not see it listed', async () => {
  const { ada, ben, cleo } = await createTeam();
  const task = await createTask(ada, ben);
  const device = await renderApp(cleo);

  await openLink(device, `baton://tasks/${task.id}`);

  expect(await screen.findByText('You don’t have access to this task')).toBeOnTheScreen();
  await tapControl('Back to tasks');
  for (const filter of ['Sent', 'Received', 'In progress', 'Completed', 'Canceled']) {
    await tapControl(`${filter}, 0`, 'radio');
    await screen.findByText('Assign a task');
    expect(screen.queryByText(task.title, { includeHiddenElements: true })).toBeNull();
  }
});
