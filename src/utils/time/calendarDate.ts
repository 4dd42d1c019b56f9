import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

/** A date without a timezone; `month` is 1 to 12. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

/** Weekdays are numbered as in `Date.getDay`: Sunday is 0. */
export const MONDAY = 1;

function getUtcMidnight({ year, month, day }: CalendarDate): number {
  return Date.UTC(year, month - 1, day);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = new Date(getUtcMidnight(date) + dayCount * millisecondsInDay);
  return {
    year: result.getUTCFullYear(),
    month: result.getUTCMonth() + 1,
    day: result.getUTCDate(),
  };
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (getUtcMidnight(end) - getUtcMidnight(start)) / millisecondsInDay;
}

export function isValidCalendarDate(date: CalendarDate): boolean {
  return addCalendarDays(date, 0).month === date.month;
}

/** Returns the first `weekday` strictly after `date`. */
export function getNextWeekday(date: CalendarDate, weekday: number): CalendarDate {
  const currentWeekday = new Date(getUtcMidnight(date)).getUTCDay();
  return addCalendarDays(date, (weekday - currentWeekday + daysInWeek) % daysInWeek || daysInWeek);
}

/**
 * Returns the date of "next Friday": `weekday` in the following Monday-to-Sunday week. It is never
 * the day after `date`, so on a Sunday "next Monday" is eight days later.
 */
export function getWeekdayOfNextWeek(date: CalendarDate, weekday: number): CalendarDate {
  const sunday = addCalendarDays(getNextWeekday(date, MONDAY), -1);
  const result = getNextWeekday(sunday, weekday);
  return countDaysBetween(date, result) === 1 ? addCalendarDays(result, daysInWeek) : result;
}
