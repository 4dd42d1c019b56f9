import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { countDaysBetween, type CalendarDate } from './calendarDate';
import { formatTime } from './formatTime';
import type { TimeContext } from './TimeContext';
import { toWallClock } from './wallClock';

/** Calendar days from today to `timestamp` in the viewer's timezone: -1 is yesterday. */
export function getDayOffset(timestamp: string, { now, timezone }: TimeContext): number {
  return countDaysBetween(toWallClock(now, timezone), toWallClock(timestamp, timezone));
}

/** "2027-01-12": equal for timestamps on the same calendar day in `timezone`. */
export function getDayKey(timestamp: string, timezone: string): string {
  const { year, month, day } = toWallClock(timestamp, timezone);
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** "22 Jan", or "22 Jan 2028" outside the current year. */
export function formatDate(timestamp: string, { now, timezone }: TimeContext): string {
  const date = toWallClock(timestamp, timezone);
  const isCurrentYear = date.year === toWallClock(now, timezone).year;
  return formatCalendarDate(date, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
}

/** "13 Jan, 18:00": never relative, for text that is read later, such as a system message. */
export function formatDateTime(timestamp: string, context: TimeContext): string {
  return `${formatDate(timestamp, context)}, ${formatTime(timestamp, context)}`;
}

/** "Fri" */
export function formatWeekday(timestamp: string, timezone: string): string {
  return formatCalendarDate(toWallClock(timestamp, timezone), 'EEE');
}

/** A day pill or feed section: "Today", "Yesterday", "Sunday" within a week, then "4 Jan". */
export function formatDayLabel(timestamp: string, context: TimeContext): string {
  const ageInDays = -getDayOffset(timestamp, context);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays > 1 && ageInDays < daysInWeek) {
    return formatCalendarDate(toWallClock(timestamp, context.timezone), 'EEEE');
  }
  return formatDate(timestamp, context);
}

/** date-fns reads a Date in the device's timezone, where noon is never in a DST gap. */
function formatCalendarDate({ year, month, day }: CalendarDate, pattern: string): string {
  return format(new Date(year, month - 1, day, 12), pattern);
}
