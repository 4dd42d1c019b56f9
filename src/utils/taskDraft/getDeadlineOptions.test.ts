import { getDeadlineOptions } from './getDeadlineOptions';

const context = {
  now: Date.parse('2027-01-12T14:41:00Z'),
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

it.each([
  [null, ['Today', 'Tomorrow', 'Monday']],
  ['2027-01-13T08:30:00.000Z', ['Today', 'Tomorrow, 09:30', 'Monday']],
  ['2027-01-22T11:00:00.000Z', ['Today', 'Tomorrow', '22 Jan, 12:00']],
])('offers with the deadline %s the options %j', (deadlineUtc, expectedLabels) => {
  expect(getDeadlineOptions(deadlineUtc, context).map(({ label }) => label)).toEqual(
    expectedLabels,
  );
});
