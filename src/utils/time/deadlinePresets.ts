import { daysInWeek } from 'date-fns/constants';

import {
  addCalendarDays,
  countDaysBetween,
  getWeekdayOfNextWeek,
  MONDAY,
  type CalendarDate,
} from './calendarDate';
import type { TimeContext } from './TimeContext';
import { toInstant, toTimestamp, toWallClock } from './wallClock';

const DEFAULT_DEADLINE_HOUR = 18;

export interface DeadlinePreset {
  id: 'today' | 'tomorrow' | 'nextMonday';
  label: string;
  deadlineUtc: string;
}

/** Returns the instant of a deadline without a time: `hour` on `date`, or 23:59 once that is past. */
export function getDefaultDeadline(
  date: CalendarDate,
  { now, timezone }: Pick<TimeContext, 'now' | 'timezone'>,
  hour = DEFAULT_DEADLINE_HOUR,
): number {
  const instant = toInstant({ ...date, hour, minute: 0 }, timezone);
  return instant > now ? instant : toInstant({ ...date, hour: 23, minute: 59 }, timezone);
}

/** Returns Today, Tomorrow and Monday, all distinct and in the future: Today is omitted at 23:59. */
export function getDeadlinePresets(
  context: Pick<TimeContext, 'now' | 'timezone'>,
): DeadlinePreset[] {
  const today = toWallClock(context.now, context.timezone);
  const monday = getWeekdayOfNextWeek(today, MONDAY);
  const mondayLabel = countDaysBetween(today, monday) < daysInWeek ? 'Monday' : 'Next Monday';
  const getDeadlineUtc = (date: CalendarDate): string =>
    toTimestamp(getDefaultDeadline(date, context));

  const presets: DeadlinePreset[] = [
    { id: 'today', label: 'Today', deadlineUtc: getDeadlineUtc(today) },
    { id: 'tomorrow', label: 'Tomorrow', deadlineUtc: getDeadlineUtc(addCalendarDays(today, 1)) },
    { id: 'nextMonday', label: mondayLabel, deadlineUtc: getDeadlineUtc(monday) },
  ];
  return presets.filter(({ deadlineUtc }) => Date.parse(deadlineUtc) > context.now);
}
