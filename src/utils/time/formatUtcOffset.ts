import { formatInTimeZone } from 'date-fns-tz';

import { resolveTimezone } from './timezoneAliases';

/** "GMT+1", "GMT+5:30": the offset of `timezone` at `now`. */
export function formatUtcOffset(timezone: string, now: number): string {
  return formatInTimeZone(now, resolveTimezone(timezone), 'O');
}
