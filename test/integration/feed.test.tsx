import { screen, waitFor } from '@testing-library/react-native';

import {
  createDirectChat,
  createTask,
  createTeam,
  createWriteQuery,
  getTask,
  performTaskAction,
  sendMessage,
} from '../support/apiFactories';
import { openTab, setOnline, tapControl, tapWithoutFlush } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderTaskDetail } from '../support/taskInteractions';

async function listFeedItems({ api, workspaceId }) {
  return (await api.listFeedItems({ path: { workspaceId } })).data.feedItems;
}

async function listUnreadTitles(user) {
  return (await listFeedItems(user)).filter((item) => !item.readAt).map((item) => item.title);
}

it('accepts a task that arrives live with one tap, which also reads its card', async () => {
  const { ada, ben } = await createTeam();
  await renderApp(ben);
  await screen.findByText('Nothing yet.');
  const task = await createTask(ada, ben);

  await tapWithoutFlush('Accept Draft brief');

  expect(screen.queryByRole('button', { name: 'Accept Draft brief' })).toBeNull();
  await waitFor(async () => expect((await getTask(ada, task.id)).status).toBe('in_progress'));
  await waitFor(async () => expect(await listUnreadTitles(ben)).toEqual([]));
});

it('shows a new task to its watcher', async () => {
  const { ada, ben, cleo } = await createTeam();
  await createTask(ada, ben, { watcherIds: [cleo.id] });

  await renderApp(cleo);

  expect(
    await screen.findByLabelText(/^Ada added you as a watcher: Draft brief/),
  ).toBeOnTheScreen();
});

it('reads the cards of the task that is opened', async () => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben, { title: 'Draft brief' });
  await createTask(ada, ben, { title: 'Book venue' });

  await renderTaskDetail(ben, task);

  await waitFor(async () => expect(await listUnreadTitles(ben)).toEqual(['Book venue']));
});

it('reads every update of a task that is rated, but not a mention in its chat', async () => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  await sendMessage(ben, task.conversationId, `<@${ada.id}> which template?`);
  await performTaskAction(ben, task.id, { type: 'accept' });
  await performTaskAction(ben, task.id, { type: 'complete' });
  await renderApp(ada);

  await tapWithoutFlush(/^4 stars/, 'radio');

  expect(screen.getByLabelText(/, unread$/)).toHaveTextContent(/mentioned you/);
});

it('reads the card of a mention that is displayed in its chat', async () => {
  const { ada, ben } = await createTeam();
  const chat = await createDirectChat(ada, ben);
  await sendMessage(ada, chat.id, `<@${ben.id}> which template?`);
  await renderApp(ben);
  await screen.findByRole('tab', { name: 'Feed, 1 new' });

  await openTab('Chats');
  await tapControl(/^Ada Adler,/);

  await waitFor(async () => expect(await listUnreadTitles(ben)).toHaveLength(0));
});

it('reassigns a declined task from its card', async () => {
  const { ada, ben, cleo } = await createTeam();
  const task = await createTask(ada, ben);
  await performTaskAction(ben, task.id, { type: 'decline', reason: 'On leave' });
  await renderApp(ada);

  await tapControl('Reassign Draft brief');
  await tapControl(/^Cleo Chandra/, 'radio');
  await tapWithoutFlush('Reassign task');

  expect(screen.queryByRole('button', { name: 'Reassign Draft brief' })).toBeNull();
  await waitFor(async () => expect((await getTask(ada, task.id)).assigneeId).toBe(cleo.id));
});

it('clears the dot and lowers the badge when another device reads a card', async () => {
  const { workspaceId, ada, ben } = await createTeam();
  await createTask(ada, ben, { title: 'Draft brief' });
  await createTask(ada, ben, { title: 'Book venue' });
  const [newestItem] = await listFeedItems(ben);
  await renderApp(ben);
  await screen.findByRole('tab', { name: 'Feed, 2 new' });

  await ben.api.markFeedRead({
    path: { workspaceId },
    query: createWriteQuery(),
    body: { feedItemId: newestItem.id },
  });

  await screen.findByRole('tab', { name: 'Feed, 1 new' });
  expect(await screen.findByLabelText(/assigned you.*unread$/)).toHaveTextContent(/Draft brief/);
});

it('leaves an item unread that arrives after an offline "Mark all read"', async () => {
  const { ada, ben } = await createTeam();
  await createTask(ada, ben, { title: 'Draft brief' });
  const device = await renderApp(ben);
  await screen.findByText('Mark all read');
  await setOnline(device, false);

  await tapControl('Mark all read');
  await createTask(ada, ben, { title: 'Book venue' });
  await setOnline(device, true);

  await waitFor(async () => expect(await listUnreadTitles(ben)).toEqual(['Book venue']));
  expect(await screen.findByRole('tab', { name: 'Feed, 1 new' })).toBeOnTheScreen();
});
