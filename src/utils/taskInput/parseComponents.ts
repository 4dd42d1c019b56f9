import { casual } from 'chrono-node/en';

import { countDaysBetween } from '@/utils/time/calendarDate';
import type { WallClock } from '@/utils/time/wallClock';

/**
 * chrono-node computes in the device's timezone and ignores IANA names, so it parses against a fixed
 * reference and callers apply the result to the real date. No zone has a DST transition in the 999
 * hours after this date, and its year has a 29 February.
 */
const REFERENCE_DATE = { year: 2024, month: 5, day: 1 };

interface PhraseComponents extends WallClock {
  /** Sunday is 0. */
  weekday: number;
  hasYear: boolean;
  /** For a relative day such as "tomorrow" or "in 2 weeks". */
  dayOffset: number;
  /** For a duration such as "in 2 hours". */
  durationMs: number;
}

/** Returns null unless chrono-node reads all of `text` as one valid date or time. */
export function parseComponents(text: string): PhraseComponents | null {
  const reference = new Date(REFERENCE_DATE.year, REFERENCE_DATE.month - 1, REFERENCE_DATE.day, 12);
  const [result] = casual.parse(text, reference);
  if (result?.text !== text) return null;

  const { start } = result;
  const parsedDate = start.date();
  const date = {
    year: parsedDate.getFullYear(),
    month: parsedDate.getMonth() + 1,
    day: parsedDate.getDate(),
  };
  return {
    ...date,
    hour: parsedDate.getHours(),
    minute: parsedDate.getMinutes(),
    weekday: parsedDate.getDay(),
    hasYear: start.isCertain('year'),
    dayOffset: countDaysBetween(REFERENCE_DATE, date),
    durationMs: parsedDate.getTime() - reference.getTime(),
  };
}
