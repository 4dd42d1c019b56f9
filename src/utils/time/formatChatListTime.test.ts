import { formatChatListTime } from './formatChatListTime';

const context = {
  now: Date.parse('2027-01-12T15:41+01:00'),
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

describe('formatChatListTime', () => {
  it.each([
    ['2027-01-12T14:38:00.000Z', '15:38'],
    ['2027-01-11T23:00:00.000Z', '00:00'],
    ['2027-01-11T22:59:00.000Z', 'Yesterday'],
    ['2027-01-06T12:00:00.000Z', 'Wed'],
    ['2027-01-05T12:00:00.000Z', '5 Jan'],
    ['2026-12-24T12:00:00.000Z', '24 Dec 2026'],
  ])('formats %j as %j', (timestamp, expected) => {
    expect(formatChatListTime(timestamp, context)).toBe(expected);
  });
});
