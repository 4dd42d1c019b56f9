import { describeInDeviceTimezones } from '../../../test/support/deviceTimezones';
import { formatDeadline, getZonedDeadline } from './formatDeadline';

// A Tuesday.
const context = {
  now: Date.parse('2027-01-12T15:41+01:00'),
  timezone: 'Europe/Berlin',
  uses24HourClock: true,
};

describeInDeviceTimezones('formatDeadline', () => {
  it.each([
    ['2027-01-12T16:00:00.000Z', 'Today, 17:00'],
    ['2027-01-12T23:00:00.000Z', 'Tomorrow, 00:00'],
    ['2027-01-15T08:00:00.000Z', 'Fri, 09:00'],
    ['2027-01-18T17:00:00.000Z', 'Mon, 18:00'],
    ['2027-01-19T08:00:00.000Z', '19 Jan, 09:00'],
    ['2028-01-22T11:00:00.000Z', '22 Jan 2028, 12:00'],
    ['2027-01-11T16:00:00.000Z', 'Yesterday, 17:00'],
    ['2027-01-10T16:00:00.000Z', '10 Jan, 17:00'],
    ['2026-12-30T16:00:00.000Z', '30 Dec 2026, 17:00'],
  ])('formats %s as %j', (deadlineUtc, expected) => {
    expect(formatDeadline(deadlineUtc, context)).toBe(expected);
  });
});

describe('getZonedDeadline', () => {
  it.each([
    ['America/New_York', { label: 'Wed, 12:00', hasDifferentOffset: true, isNight: false }],
    ['Asia/Tokyo', { label: 'Thu, 02:00', hasDifferentOffset: true, isNight: true }],
    ['Europe/Paris', { label: 'Wed, 18:00', hasDifferentOffset: false, isNight: false }],
  ])('describes 18:00 in Berlin for %s', (timezone, expected) => {
    expect(getZonedDeadline('2027-01-13T17:00:00.000Z', timezone, context)).toEqual(expected);
  });

  it('compares the offsets at the deadline, not at the current time', () => {
    expect(getZonedDeadline('2027-07-01T16:00:00.000Z', 'Africa/Lagos', context)).toMatchObject({
      label: '1 Jul, 17:00',
      hasDifferentOffset: true,
    });
  });

  it.each([
    ['2027-01-13T21:59:00.000Z', false],
    ['2027-01-13T22:00:00.000Z', true],
    ['2027-01-13T06:59:00.000Z', true],
    ['2027-01-13T07:00:00.000Z', false],
  ])('reports %s in UTC with isNight=%s', (deadlineUtc, expected) => {
    expect(getZonedDeadline(deadlineUtc, 'UTC', context).isNight).toBe(expected);
  });
});
