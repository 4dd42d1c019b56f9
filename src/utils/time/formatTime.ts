import { getTimezoneCity } from './getTimezoneCity';
import type { TimeContext } from './TimeContext';
import { resolveTimezone } from './timezoneAliases';
import { toWallClock, type WallClock } from './wallClock';

/** "09:41" or "9:41 AM" */
export function formatTime(timestamp: string, context: Omit<TimeContext, 'now'>): string {
  return formatWallClockTime(toWallClock(timestamp, context.timezone), context.uses24HourClock);
}

/** "09:41 in New York": the current time in another user's `timezone`. */
export function formatLocalTime(timezone: string, context: TimeContext): string {
  const time = formatWallClockTime(toWallClock(context.now, timezone), context.uses24HourClock);
  // An unsupported zone is displayed in UTC, so its city would mislabel the time.
  const city = resolveTimezone(timezone) === 'UTC' ? 'UTC' : getTimezoneCity(timezone);
  return `${time} in ${city}`;
}

function formatWallClockTime({ hour, minute }: WallClock, uses24HourClock: boolean): string {
  const minutes = String(minute).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}
