import { formatLocalTime, formatTime } from './formatTime';

const context = {
  now: Date.parse('2027-01-12T15:41+01:00'),
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

describe('formatTime', () => {
  it.each([
    ['2027-01-12T08:05:00.000Z', true, '09:05'],
    ['2027-01-12T08:05:00.000Z', false, '9:05 AM'],
    ['2027-01-12T23:00:00.000Z', false, '12:00 AM'],
    ['2027-01-12T11:00:00.000Z', false, '12:00 PM'],
    ['2027-01-12T17:30:59.999Z', false, '6:30 PM'],
  ])('formats %s with uses24HourClock=%s as %j', (timestamp, uses24HourClock, expected) => {
    expect(formatTime(timestamp, { ...context, uses24HourClock })).toBe(expected);
  });
});

describe('formatLocalTime', () => {
  it('shows the current time and the city of another timezone', () => {
    expect(formatLocalTime('America/New_York', context)).toBe('09:41 in New York');
  });
});
