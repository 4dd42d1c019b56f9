import { describeInDeviceTimezones } from '../../../test/support/deviceTimezones';
import { toInstant, toTimestamp, toWallClock } from './wallClock';

function parseWallClock(text) {
  const [year, month, day, hour, minute] = text.split(/\D/).map(Number);
  return { year, month, day, hour, minute };
}

describeInDeviceTimezones('wall clock conversion', () => {
  describe.each([
    ['2027-01-13T17:00:00.000Z', 'Europe/Berlin', '2027-01-13 18:00'],
    ['2027-01-13T17:00:00.000Z', 'America/New_York', '2027-01-13 12:00'],
    ['2027-03-19T17:00:00.000Z', 'America/New_York', '2027-03-19 13:00'],
    ['2027-03-28T06:30:00.000Z', 'America/New_York', '2027-03-28 02:30'],
    ['2027-03-14T05:00:00.000Z', 'America/New_York', '2027-03-14 00:00'],
    ['2027-03-14T06:59:00.000Z', 'America/New_York', '2027-03-14 01:59'],
    ['2027-03-14T07:00:00.000Z', 'America/New_York', '2027-03-14 03:00'],
    ['2027-11-07T07:00:00.000Z', 'America/New_York', '2027-11-07 02:00'],
    ['2027-12-31T10:00:00.000Z', 'Pacific/Kiritimati', '2028-01-01 00:00'],
    ['2027-01-13T00:00:00.000Z', 'Asia/Kathmandu', '2027-01-13 05:45'],
    ['2027-01-13T00:00:00.000Z', 'UTC', '2027-01-13 00:00'],
  ])('%s in %s is %s', (timestamp, timezone, localTime) => {
    it('converts to the wall clock', () => {
      expect(toWallClock(timestamp, timezone)).toEqual(parseWallClock(localTime));
    });

    it('converts to the instant', () => {
      expect(toTimestamp(toInstant(parseWallClock(localTime), timezone))).toBe(timestamp);
    });
  });

  it.each([
    ['2027-03-14 02:30', 'America/New_York', '2027-03-14T03:30-04:00'],
    ['2027-03-28 02:30', 'Europe/Berlin', '2027-03-28T03:30+02:00'],
    ['2027-10-03 02:15', 'Australia/Lord_Howe', '2027-10-03T02:45+11:00'],
  ])('moves the nonexistent %s in %s forward by the gap', (localTime, timezone, expected) => {
    expect(toInstant(parseWallClock(localTime), timezone)).toBe(Date.parse(expected));
  });

  it.each([
    ['2027-11-07 01:30', 'America/New_York', '2027-11-07T05:30Z'],
    ['2027-10-31 02:30', 'Europe/Berlin', '2027-10-31T00:30Z'],
    ['2027-04-04 02:30', 'Pacific/Auckland', '2027-04-03T13:30Z'],
  ])('resolves the ambiguous %s in %s to its first occurrence', (localTime, timezone, expected) => {
    expect(toInstant(parseWallClock(localTime), timezone)).toBe(Date.parse(expected));
  });
});
