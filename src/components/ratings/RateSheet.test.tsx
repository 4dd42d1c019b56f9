import { act, screen, userEvent } from '@testing-library/react-native';

import { applyServerEvent } from '@/services/cache/applyServerEvent';

import {
  buildTask,
  getTimestamp,
  partnerId,
  viewerId,
} from '../../../test/support/entityFactories';
import { tapControl, typeText } from '../../../test/support/interactions';
import { renderTaskRatings } from '../../../test/support/renderTaskRatings';

const task = buildTask({ status: 'completed' });
const rating = { stars: 5, raterId: viewerId, createdAt: getTimestamp(0) };

async function renderAddCommentSheet() {
  const fixture = await renderTaskRatings([task]);
  await tapControl('4 stars, Very good', 'radio');
  await tapControl('Add comment');
  await screen.findByText('How did Ben do?');
  return fixture;
}

describe('after "Add comment"', () => {
  it('holds the rating while the sheet is open', async () => {
    const { advanceClock, getSentRatings } = await renderAddCommentSheet();

    await advanceClock(50_000);

    expect(getSentRatings()).toEqual([]);
  });

  it('sends the stars and the comment in one write', async () => {
    const { advanceClock, getSentRatings } = await renderAddCommentSheet();

    await typeText('Comment', ' Clear numbers. ');
    await tapControl('Send rating');
    await advanceClock(5000);

    expect(getSentRatings()).toEqual([{ stars: 4, comment: 'Clear numbers.' }]);
  });

  it('sends the selected stars alone when the sheet is closed', async () => {
    const { advanceClock, getSentRatings } = await renderAddCommentSheet();

    await tapControl('5 stars, Excellent', 'radio');
    await tapControl('Dismiss');
    await advanceClock(0);

    expect(getSentRatings()).toEqual([{ stars: 5 }]);
  });

  it.each([
    ['Send with comment', [{ stars: 4, comment: 'Clear numbers.' }]],
    ['Send stars only', [{ stars: 4 }]],
    ['Keep writing', []],
  ])('asks before closing over a comment, and obeys "%s"', async (answer, expectedRatings) => {
    const { advanceClock, getSentRatings } = await renderAddCommentSheet();
    await typeText('Comment', 'Clear numbers.');

    await tapControl('Dismiss');
    await tapControl(answer);
    await advanceClock(5000);

    expect(getSentRatings()).toEqual(expectedRatings);
  });

  it('sends the held stars after a restart, and keeps the typed comment', async () => {
    const { device, services } = await renderAddCommentSheet();
    await typeText('Comment', 'Clear numb');
    services.stop();
    screen.unmount();

    const { advanceClock, getSentRatings } = await renderTaskRatings([task], {
      storage: device.storage,
    });
    await advanceClock(5000);
    await tapControl('Open sheet');

    expect(getSentRatings()).toEqual([{ stars: 4 }]);
    expect(await screen.findByText('Clear numb')).toBeOnTheScreen();
  });
});

describe('opened without a rating', () => {
  it('asks for a star before sending', async () => {
    const { getSentRatings } = await renderTaskRatings([task]);
    await tapControl('Open sheet');

    await tapControl('Send rating');

    expect(await screen.findByRole('alert')).toHaveTextContent('Tap a star first.');
    expect(getSentRatings()).toEqual([]);
  });

  it('restores the comment when reopened', async () => {
    await renderTaskRatings([task]);
    await tapControl('Open sheet');
    await typeText('Comment', 'Clear numbers.');

    await tapControl('Dismiss');
    await tapControl('Open sheet');

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Clear numbers.');
  });

  it('sends nothing when closed', async () => {
    const { advanceClock, getSentRatings } = await renderTaskRatings([task]);
    await tapControl('Open sheet');
    await typeText('Comment', 'Clear numbers.');

    await tapControl('Dismiss');
    await advanceClock(5000);

    expect(getSentRatings()).toEqual([]);
  });

  it('offers the typed comment for copying when another device rates first', async () => {
    const { device, services } = await renderTaskRatings([task]);
    await tapControl('Open sheet');
    await typeText('Comment', 'Clear numbers.');

    act(() => applyServerEvent(services, { type: 'task:updated', payload: { ...task, rating } }));
    await userEvent.press(await screen.findByRole('button', { name: 'Copy text' }));

    expect(await device.clipboard.getText()).toBe('Clear numbers.');
  });
});

it('is read-only for the assignee', async () => {
  const receivedRating = { ...rating, raterId: partnerId, comment: 'Clear numbers.' };
  await renderTaskRatings([
    { ...task, creatorId: partnerId, assigneeId: viewerId, rating: receivedRating },
  ]);

  await tapControl('Open sheet');

  expect(await screen.findByRole('heading')).toHaveTextContent('Ben rated your work');
  expect(screen.getByText('Clear numbers.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});
