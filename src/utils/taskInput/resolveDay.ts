import {
  addCalendarDays,
  countDaysBetween,
  getNextWeekday,
  getWeekdayOfNextWeek,
  isValidCalendarDate,
  type CalendarDate,
} from '@/utils/time/calendarDate';

import { compilePattern, DATE, WEEKDAY } from './deadlineGrammar';
import { parseComponents } from './parseComponents';

/** A date without a year that passed within this many days means the past, not next year. */
const RECENT_PAST_DAY_COUNT = 90;

const DATE_PATTERN = compilePattern(DATE);
const WEEKDAY_PATTERN = compilePattern(`\\b${WEEKDAY}`);

/** Returns the date of `dayText`, a lower-case match of `DAY`, or null if it does not exist. */
export function resolveDay(dayText: string, today: CalendarDate): CalendarDate | null {
  const dateText = DATE_PATTERN.exec(dayText)?.[0];
  if (dateText) return resolveDate(dateText, today);

  const weekdayText = WEEKDAY_PATTERN.exec(dayText)?.[0];
  const components = parseComponents(normalizeDayText(weekdayText ?? dayText));
  if (!components) return null;
  if (!weekdayText) return addCalendarDays(today, components.dayOffset);
  return dayText.includes('next')
    ? getWeekdayOfNextWeek(today, components.weekday)
    : getNextWeekday(today, components.weekday);
}

function resolveDate(dateText: string, today: CalendarDate): CalendarDate | null {
  const components = parseComponents(normalizeDayText(dateText));
  if (!components) return null;

  const { year, month, day, hasYear } = components;
  if (hasYear) return { year, month, day };
  const ageInDays = countDaysBetween({ year: today.year, month, day }, today);
  const date = { year: today.year + (ageInDays > RECENT_PAST_DAY_COUNT ? 1 : 0), month, day };
  return isValidCalendarDate(date) ? date : null;
}

/** Rewrites the articles, periods and spellings that chrono-node does not read. */
function normalizeDayText(text: string): string {
  return text
    .replace(/the /g, '')
    .replace(/\. ?/g, ' ')
    .replace(/tomm?orr?ow/, 'tomorrow')
    .replace('weds', 'wed')
    .trim();
}
