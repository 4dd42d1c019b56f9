import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { BatonApi } from '@/services/api/generated';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createDirectChat, createTeam, getTask } from '../support/apiFactories';
import { openTab, setOnline, tapControl } from '../support/interactions';
import { createCompletedTask, rateTask } from '../support/ratings';
import { renderApp, restartApp } from '../support/renderApp';

const rateTaskSpy = jest.spyOn(BatonApi.prototype, 'rateTask');

beforeEach(() => rateTaskSpy.mockClear());

/** Renders the app of a creator whose completed task has a card in a direct chat. */
async function renderCreatorApp() {
  const { ada, ben } = await createTeam();
  const chat = await createDirectChat(ada, ben);
  const card = { conversationId: chat.id, messageId: randomUUID() };
  const task = await createCompletedTask(ada, ben, { card });
  const clock = createFakeClock(Date.now());
  const device = await renderApp(ada, { clock });

  async function expectOneWriteAfterUndoWindow() {
    await act(async () => clock.advance(5000));
    await waitFor(async () => expect((await getTask(ben, task.id)).rating?.stars).toBe(4));
    expect(rateTaskSpy).toHaveBeenCalledTimes(1);
  }
  return { device, expectOneWriteAfterUndoWindow };
}

// Acceptance check 7 covers the fourth location, Task detail.
const openFunctionsByLocation = {
  'the feed card': () => openTab('Feed'),
  'the row under Completed': async () => {
    await openTab('Tasks');
    await tapControl(/^Completed/, 'radio');
    await screen.findByText(/^To rate/);
  },
  'the card in a chat': async () => {
    await openTab('Chats');
    await tapControl(/^Ben Brooks/);
    await screen.findByText('Tap a star to rate');
  },
};

it.each(Object.entries(openFunctionsByLocation))(
  'rates with one tap on %s',
  async (_, openLocation) => {
    const { expectOneWriteAfterUndoWindow } = await renderCreatorApp();
    await openLocation();

    await tapControl('4 stars, Very good', 'radio');

    await expectOneWriteAfterUndoWindow();
  },
);

it('sends a rating that was made offline before a restart', async () => {
  const { device, expectOneWriteAfterUndoWindow } = await renderCreatorApp();
  await screen.findByText('Tap to rate');
  await setOnline(device, false);
  await tapControl('4 stars, Very good', 'radio');

  await restartApp(device);
  await setOnline(device, true);

  await expectOneWriteAfterUndoWindow();
});

it('updates the average on Profile when a rating arrives', async () => {
  const { ada, ben } = await createTeam();
  const firstTask = await createCompletedTask(ada, ben);
  const secondTask = await createCompletedTask(ada, ben);
  await rateTask(ada, firstTask.id, { stars: 5 });
  await renderApp(ben);
  await openTab('Profile');
  await screen.findByText('5.0');

  await rateTask(ada, secondTask.id, { stars: 2, comment: 'Too short.' });

  expect(await screen.findByText('3.5')).toBeOnTheScreen();
  expect(await screen.findByText('Ada “Too short.”')).toBeOnTheScreen();
});
