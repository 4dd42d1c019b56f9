import { addCalendarDays } from '@/utils/time/calendarDate';
import { getDefaultDeadline } from '@/utils/time/deadlinePresets';
import { toInstant, toWallClock } from '@/utils/time/wallClock';

import { compilePattern, DAY, DAY_PERIOD, TIME, TIME_DURATION } from './deadlineGrammar';
import { parseComponents } from './parseComponents';
import { resolveDay } from './resolveDay';

const PERIOD_HOURS: Record<string, number> = { morning: 9, afternoon: 15, evening: 20, night: 20 };
const LAST_IMPLICIT_PM_HOUR = 7;
const LAST_NIGHT_HOUR = 5;

const DURATION_PATTERN = compilePattern(`\\b${TIME_DURATION}$`);
// The boundaries keep "30 jan" from matching in "14:30 jan 22", and "jan 5" in "22 jan 5pm".
const DAY_PATTERN = compilePattern(`(?:^|\\s)(${DAY})(?=$|[\\s,]|:\\s|t\\d)`);
const PERIOD_PATTERN = compilePattern(`(?:\\b|to)(${DAY_PERIOD})`);
const TIME_PATTERN = compilePattern(`(?:\\b|t)(${TIME}|\\d{1,2})`);

/**
 * Returns the epoch milliseconds of a phrase that `findDeadlinePhrase` found, which may be in the
 * past, or null if the phrase names a date or time that does not exist.
 */
export function resolveDeadline(phrase: string, now: number, timezone: string): number | null {
  const text = phrase.toLowerCase().replace(/\s+/g, ' ');

  const durationText = DURATION_PATTERN.exec(text)?.[0];
  if (durationText) {
    const components = parseComponents(durationText);
    return components && now + components.durationMs;
  }

  const dayText = DAY_PATTERN.exec(text)?.[1];
  const period = PERIOD_PATTERN.exec(text)?.[1];
  const timeText = TIME_PATTERN.exec(text.replace(dayText ?? '', ''))?.[1];

  const today = toWallClock(now, timezone);
  const date = dayText ? resolveDay(dayText, today) : today;
  if (!date) return null;

  if (!timeText) {
    const hour = period ? PERIOD_HOURS[period] : undefined;
    // Unlike the rest of a day, a morning that is over does not extend to 23:59.
    if (period === 'morning' && hour) return toInstant({ ...date, hour, minute: 0 }, timezone);
    return getDefaultDeadline(date, { now, timezone }, hour);
  }

  const time = resolveTime(timeText, period);
  if (!time) return null;
  const instant = toInstant({ ...date, ...time }, timezone);
  if (dayText || period || instant > now) return instant;
  return toInstant({ ...addCalendarDays(date, 1), ...time }, timezone);
}

/** An `hour` of 24 or more is in the night that ends the named day: "tonight at 1am" is 25. */
function resolveTime(timeText: string, period?: string): { hour: number; minute: number } | null {
  const components = parseComponents(normalizeTimeText(timeText));
  if (!components) return null;

  const { hour, minute } = components;
  // Neither am/pm nor a leading zero says which half of the day is meant.
  const isAmbiguous = /^[1-9][\d:]*$/.test(timeText) && hour <= 12;
  if (timeText.endsWith('midnight')) return { hour: 24, minute };
  if (period === 'night' && (isAmbiguous ? hour % 12 : hour) <= LAST_NIGHT_HOUR) {
    return { hour: 24 + (hour % 12), minute };
  }
  const isPm = period ? period !== 'morning' : hour <= LAST_IMPLICIT_PM_HOUR;
  return { hour: isAmbiguous && isPm ? 12 + (hour % 12) : hour, minute };
}

/** chrono-node reads a bare hour only after "at", and "p.m" only with its final period. */
function normalizeTimeText(timeText: string): string {
  const text = timeText.replace(/\.(?!\d)/g, '').replace(/^12 (?=noon|mid)/, '');
  return /^\d/.test(text) ? `at ${text}` : text;
}
