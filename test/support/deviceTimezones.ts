import { runInThisContext } from 'node:vm';

/** Zones on both sides of UTC and of the date line, with different DST dates. */
const DEVICE_TIMEZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
];

// Jest gives tests a copy of `process.env`, and only a write to the original changes the timezone.
const hostEnvironment: Record<string, string | undefined> = runInThisContext('process.env');

/** Defines the tests once per device timezone, which is the zone that `Date` uses. */
export function describeInDeviceTimezones(name: string, defineTests: () => void) {
  describe.each(DEVICE_TIMEZONES)(`${name} on a device in %s`, (timezone) => {
    const originalTimezone = hostEnvironment.TZ;

    beforeAll(() => {
      hostEnvironment.TZ = timezone;
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timezone);
    });

    afterAll(() => {
      if (originalTimezone === undefined) delete hostEnvironment.TZ;
      else hostEnvironment.TZ = originalTimezone;
    });

    defineTests();
  });
}
