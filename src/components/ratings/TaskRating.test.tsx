import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildTask, partnerId, viewerId } from '../../../test/support/entityFactories';
import { setOnline, tapControl } from '../../../test/support/interactions';
import { renderTaskRatings } from '../../../test/support/renderTaskRatings';

const task = buildTask({ status: 'completed' });
const otherTask = buildTask({ status: 'completed', title: 'Book venue', conversationId: 'other' });

function tapStar(stars, { title } = task) {
  const starGroup = within(screen.getByLabelText(`Rate ${title}`));
  fireEvent.press(starGroup.getByRole('radio', { name: new RegExp(`^${stars} star`) }));
}

function queryUndoButton() {
  return screen.queryByRole('button', { name: 'Undo' });
}

it('shows the tapped score with its word', async () => {
  await renderTaskRatings([task]);

  tapStar(4);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('4 stars, Very good');
  expect(screen.getByText('Very good')).toBeOnTheScreen();
});

it('plays one haptic for a tap', async () => {
  const playHaptic = jest.fn();
  await renderTaskRatings([task], { playHaptic });

  tapStar(4);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

it('sends nothing before five seconds have passed', async () => {
  const { advanceClock, getSentRatings } = await renderTaskRatings([task]);

  tapStar(4);
  await advanceClock(4999);

  expect(getSentRatings()).toEqual([]);
  expect(queryUndoButton()).toBeOnTheScreen();
});

it('ends Undo and locks the stars when sending starts', async () => {
  const { advanceClock, getSentRatings } = await renderTaskRatings([task]);

  tapStar(4);
  await advanceClock(5000);

  expect(getSentRatings()).toEqual([{ stars: 4 }]);
  expect(queryUndoButton()).toBeNull();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('sends nothing after Undo', async () => {
  const { advanceClock, getSentRatings } = await renderTaskRatings([task]);

  tapStar(4);
  await tapControl('Undo');
  await advanceClock(10_000);

  expect(getSentRatings()).toEqual([]);
  expect(screen.getByText('Tap to rate')).toBeOnTheScreen();
});

it('sends only the last of several stars', async () => {
  const { advanceClock, getSentRatings } = await renderTaskRatings([task]);

  tapStar(2);
  await advanceClock(4000);
  tapStar(5);
  await advanceClock(5000);

  expect(getSentRatings()).toEqual([{ stars: 5 }]);
});

it('rates several tasks in a row', async () => {
  const { advanceClock, getSentRatings } = await renderTaskRatings([task, otherTask]);

  tapStar(4);
  tapStar(2, otherTask);
  await advanceClock(5000);

  expect(getSentRatings()).toEqual([{ stars: 4 }, { stars: 2 }]);
});

it('undoes only the newest of several ratings', async () => {
  const { advanceClock, getSentRatings } = await renderTaskRatings([task, otherTask]);

  tapStar(4);
  tapStar(2, otherTask);
  await tapControl('Undo');
  await advanceClock(5000);

  expect(getSentRatings()).toEqual([{ stars: 4 }]);
});

it('sends an offline rating on reconnect', async () => {
  const { device, advanceClock, getSentRatings } = await renderTaskRatings([task]);
  await setOnline(device, false);
  tapStar(3);
  await advanceClock(10_000);
  expect(getSentRatings()).toEqual([]);

  await setOnline(device, true);

  expect(getSentRatings()).toEqual([{ stars: 3 }]);
});

it('sends at once when the app leaves the foreground', async () => {
  const { device, getSentRatings } = await renderTaskRatings([task]);
  tapStar(4);

  await act(async () => device.lifecycle.setForeground(false));

  expect(getSentRatings()).toEqual([{ stars: 4 }]);
});

it('offers Undo for 30 seconds under a screen reader', async () => {
  const screenReader = { isEnabled: () => true };
  const { advanceClock, getSentRatings } = await renderTaskRatings([task], { screenReader });

  tapStar(4);
  await advanceClock(29_999);
  expect(queryUndoButton()).toBeOnTheScreen();
  await advanceClock(1);

  expect(getSentRatings()).toEqual([{ stars: 4 }]);
});

it.each([
  ['an unfinished task', { status: 'in_progress' }],
  ['a self-assigned task', { assigneeId: viewerId }],
  ['the assignee', { creatorId: partnerId, assigneeId: viewerId }],
  ['a watcher', { creatorId: 'other', watcherIds: [viewerId] }],
])('offers no stars for %s', async (_, fields) => {
  await renderTaskRatings([{ ...task, ...fields }]);

  expect(screen.queryAllByRole('radio')).toEqual([]);
});
