import { buildFeedItem, viewerId } from '../../../test/support/entityFactories';
import { describeFeedChange, formatFeedAction } from './feedLabels';

const context = {
  now: Date.parse('2027-01-12T14:41:00Z'),
  timezone: 'America/New_York',
  uses24HourClock: true,
};
const previousDeadlineUtc = '2027-01-13T17:00:00.000Z';
const deadlineUtc = '2027-01-15T08:00:00.000Z';

it.each([
  ['assigned you', undefined, { type: 'task_assigned' }],
  ['accepted', undefined, { type: 'status_changed', status: 'in_progress' }],
  ['completed', undefined, { type: 'status_changed', status: 'completed' }],
  ['canceled', undefined, { type: 'status_changed', status: 'canceled' }],
  ['declined', 'On leave', { type: 'status_changed', status: 'declined', reason: 'On leave' }],
  ['updated progress', '0%', { type: 'progress_changed', progress: 0 }],
  [
    'moved the deadline',
    'was Tomorrow, 12:00, now Fri, 03:00',
    { type: 'deadline_changed', previousDeadlineUtc, deadlineUtc },
  ],
  ['set a deadline', 'now Fri, 03:00', { type: 'deadline_changed', deadlineUtc }],
  [
    'removed the deadline',
    'was Tomorrow, 12:00',
    { type: 'deadline_changed', previousDeadlineUtc },
  ],
  ['rated your work', '4 stars, Very good', { type: 'rated', stars: 4 }],
  ['mentioned you', '@Ada Adler look', { type: 'mentioned', messageBody: `<@${viewerId}> look` }],
])('describes "%s" with its change', (expectedAction, expectedChange, fields) => {
  const feedItem = buildFeedItem(fields);

  expect(formatFeedAction(feedItem)).toBe(expectedAction);
  expect(describeFeedChange(feedItem, context, () => 'Ada Adler')).toBe(expectedChange);
});
