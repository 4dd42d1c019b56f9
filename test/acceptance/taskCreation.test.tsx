import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTeam, getTask } from '../support/apiFactories';
import { futureDate, openTaskComposer, waitForSentTask } from '../support/composerInteractions';
import { openTab, tapControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('check 2: a new task appears in Sent, and in the assignee’s Received and feed', async () => {
  const { ada, ben } = await createTeam();
  await renderApp(ada);

  await openTaskComposer();
  await typeText('Task title', 'Draft brief');
  await tapControl('Ben Brooks', 'radio');
  await tapControl('Send task');

  await tapControl('Back');
  await tapControl('Sent, 1', 'radio');
  expect(await screen.findByRole('button', { name: /^Draft brief, Open/ })).toBeOnTheScreen();
  await waitForSentTask(ada, 'Draft brief');
  screen.unmount();

  await renderApp(ben);
  const feedItemName = /^Ada assigned you: Draft brief/;
  expect(await screen.findByRole('button', { name: feedItemName })).toBeOnTheScreen();
  await openTab('Tasks');
  await tapControl('Received, 1', 'radio');
  expect(await screen.findByRole('button', { name: /^Draft brief, Open/ })).toBeOnTheScreen();
});

it('check 3: choosing a second assignee replaces the first', async () => {
  const { ada, ben, cleo } = await createTeam();
  await renderApp(ada);
  await openTaskComposer();
  await typeText('Task title', 'Draft brief');

  await tapControl('Cleo Chandra', 'radio');
  await tapControl('Ben Brooks', 'radio');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Ben Brooks');
  await tapControl('Send task');
  const task = await waitForSentTask(ada, 'Draft brief');
  expect(task).toMatchObject({ status: 'open', assigneeId: ben.id });

  await tapControl('Reassign');
  await tapControl('Cleo Chandra', 'radio');
  await tapControl('Reassign task');
  await waitFor(async () =>
    expect(await getTask(ada, task.id)).toMatchObject({ assigneeId: cleo.id, watcherIds: [] }),
  );
});

it('check 4: 18:00 in Berlin shows as 12:00 in New York, and as 18:00 on long-press', async () => {
  const { ada, ben } = await createTeam();
  await renderApp(ada);

  await openTaskComposer();
  await typeText('Task title', `Draft brief ${futureDate} 18:00`);
  await tapControl('Ben Brooks', 'radio');
  await tapControl('Send task');
  await waitForSentTask(ada, 'Draft brief');
  screen.unmount();

  await renderApp(ben);
  await tapControl(/^Ada assigned you: Draft brief/);
  const deadline = await screen.findByRole('button', { name: /^Deadline, your time: .*, 12:00$/ });
  fireEvent(deadline, 'longPress');
  expect(screen.getByText(/, 18:00 in Berlin$/)).toBeOnTheScreen();
});
