import { formatTimeDifference } from './formatTimeDifference';

it.each([
  ['Europe/Paris', '2027-01-12', 'Same time as you'],
  ['Europe/London', '2027-01-12', '1 hour behind you'],
  ['Asia/Kolkata', '2027-01-12', '4 hours 30 minutes ahead of you'],
  ['America/New_York', '2027-01-12', '6 hours behind you'],
  ['America/New_York', '2027-03-19', '5 hours behind you'],
])('compares %s with Berlin on %s', (timezone, date, expected) => {
  const context = { now: Date.parse(date), timezone: 'Europe/Berlin', uses24HourClock: true };

  expect(formatTimeDifference(timezone, context)).toBe(expected);
});
