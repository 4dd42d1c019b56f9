import type { Localization } from '@/services/device/DeviceServices';

function getTimeFormatOptions(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
}

export const browserLocalization: Localization = {
  getTimezone: () => getTimeFormatOptions().timeZone,
  uses24HourClock: () => !getTimeFormatOptions().hour12,
};
