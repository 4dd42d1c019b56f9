import { describeInDeviceTimezones } from '../../../test/support/deviceTimezones';
import { formatUtcOffset } from './formatUtcOffset';

describeInDeviceTimezones('formatUtcOffset', () => {
  it.each([
    ['Europe/Berlin', '2027-03-28T00:59Z', 'GMT+1'],
    ['Europe/Berlin', '2027-03-28T01:00Z', 'GMT+2'],
    ['America/New_York', '2027-03-28T06:30Z', 'GMT-4'],
    ['Asia/Kolkata', '2027-01-12T12:00Z', 'GMT+5:30'],
  ])('formats %s at %s as %j', (timezone, now, expected) => {
    expect(formatUtcOffset(timezone, Date.parse(now))).toBe(expected);
  });
});
