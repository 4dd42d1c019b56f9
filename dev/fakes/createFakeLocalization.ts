import type { Localization } from '@/services/device/DeviceServices';

export interface FakeLocalization extends Localization {
  setTimezone: (timezone: string) => void;
  setUses24HourClock: (uses24HourClock: boolean) => void;
}

export function createFakeLocalization(): FakeLocalization {
  let timezone = 'Europe/Berlin';
  let uses24HourClock = true;
  return {
    getTimezone: () => timezone,
    uses24HourClock: () => uses24HourClock,
    setTimezone: (value) => {
      timezone = value;
    },
    setUses24HourClock: (value) => {
      uses24HourClock = value;
    },
  };
}
