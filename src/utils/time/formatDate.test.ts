import { describeInDeviceTimezones } from '../../../test/support/deviceTimezones';
import { formatDateTime, formatDayLabel, getDayKey } from './formatDate';

const context = {
  now: Date.parse('2027-01-12T15:41+01:00'),
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

describeInDeviceTimezones('date formatting', () => {
  it.each([
    ['2027-01-11T23:00:00.000Z', 'Today'],
    ['2027-01-11T22:59:00.000Z', 'Yesterday'],
    ['2027-01-10T12:00:00.000Z', 'Sunday'],
    ['2027-01-05T12:00:00.000Z', '5 Jan'],
    ['2026-12-31T22:59:00.000Z', '31 Dec 2026'],
  ])('labels the day of %s as %j', (timestamp, expected) => {
    expect(formatDayLabel(timestamp, context)).toBe(expected);
  });

  it('derives the day key from the given timezone', () => {
    expect(getDayKey('2027-01-04T23:30:00.000Z', 'Europe/Berlin')).toBe('2027-01-05');
  });

  it('uses no relative day in a date with a time', () => {
    expect(formatDateTime('2027-01-13T17:00:00.000Z', context)).toBe('13 Jan, 18:00');
  });
});
