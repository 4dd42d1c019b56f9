import { getCalendars } from 'expo-localization';

import type { Localization } from './DeviceServices';

export const localization: Localization = {
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
