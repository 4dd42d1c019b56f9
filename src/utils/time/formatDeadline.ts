import { daysInWeek } from 'date-fns/constants';

import { formatDate, formatWeekday, getDayOffset } from './formatDate';
import { formatTime } from './formatTime';
import { getUtcOffsetMs } from './getUtcOffsetMs';
import type { TimeContext } from './TimeContext';
import { toWallClock } from './wallClock';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 7;

const RELATIVE_DAY_LABELS = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export interface ZonedDeadline {
  /** "Wed, 12:00" or "22 Jan, 12:00". Never "Today", which could be either user's day. */
  label: string;
  /** Whether the offset differs from the viewer's at the deadline. */
  hasDifferentOffset: boolean;
  /** Whether the local time is from 22:00 to 06:59. */
  isNight: boolean;
}

/** "Today, 17:00", "Tomorrow, 18:00", "Yesterday, 17:00", "Fri, 09:00" or "22 Jan, 12:00". */
export function formatDeadline(deadlineUtc: string, context: TimeContext): string {
  const day =
    RELATIVE_DAY_LABELS.get(getDayOffset(deadlineUtc, context)) ??
    formatWeekdayOrDate(deadlineUtc, context);
  return `${day}, ${formatTime(deadlineUtc, context)}`;
}

/** Describes a deadline for another user in `timezone`; `context` is the viewer's. */
export function getZonedDeadline(
  deadlineUtc: string,
  timezone: string,
  context: TimeContext,
): ZonedDeadline {
  const instant = Date.parse(deadlineUtc);
  const zonedContext = { ...context, timezone };
  const day = formatWeekdayOrDate(deadlineUtc, zonedContext);
  const { hour } = toWallClock(instant, timezone);
  return {
    label: `${day}, ${formatTime(deadlineUtc, zonedContext)}`,
    hasDifferentOffset:
      getUtcOffsetMs(instant, timezone) !== getUtcOffsetMs(instant, context.timezone),
    isNight: hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR,
  };
}

/** A weekday always means today or one of the next six days; any other day gets its date. */
function formatWeekdayOrDate(timestamp: string, context: TimeContext): string {
  const dayOffset = getDayOffset(timestamp, context);
  return dayOffset >= 0 && dayOffset < daysInWeek
    ? formatWeekday(timestamp, context.timezone)
    : formatDate(timestamp, context);
}
