import { formatFeedAge } from './formatFeedAge';

const context = {
  now: Date.parse('2027-01-12T15:41+01:00'),
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

describe('formatFeedAge', () => {
  it.each([
    ['2027-01-12T14:43:00.000Z', 'now'],
    ['2027-01-12T14:40:01.000Z', 'now'],
    ['2027-01-12T14:39:00.000Z', '2m'],
    ['2027-01-12T13:41:01.000Z', '59m'],
    ['2027-01-12T13:41:00.000Z', '1h'],
    ['2027-01-11T16:20:00.000Z', '17:20'],
  ])('formats %j as %j', (timestamp, expected) => {
    expect(formatFeedAge(timestamp, context)).toBe(expected);
  });
});
