import { millisecondsInDay } from 'date-fns/constants';

import type { CalendarDate } from './calendarDate';
import { getUtcOffsetMs } from './getUtcOffsetMs';

/** A date and a time of day without a timezone. */
export interface WallClock extends CalendarDate {
  hour: number;
  minute: number;
}

/** Converts epoch milliseconds to the API's format: UTC with three fractional digits. */
export function toTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}

/** `instant` is epoch milliseconds or an ISO timestamp. */
export function toWallClock(instant: number | string, timezone: string): WallClock {
  const epochMs = typeof instant === 'string' ? Date.parse(instant) : instant;
  const shiftedDate = new Date(epochMs + getUtcOffsetMs(epochMs, timezone));
  return {
    year: shiftedDate.getUTCFullYear(),
    month: shiftedDate.getUTCMonth() + 1,
    day: shiftedDate.getUTCDate(),
    hour: shiftedDate.getUTCHours(),
    minute: shiftedDate.getUTCMinutes(),
  };
}

/**
 * Returns the epoch milliseconds of `wallClock` in `timezone`. A time that a DST transition skips
 * moves forward by the gap; a time that occurs twice is its first occurrence.
 */
export function toInstant(wallClock: WallClock, timezone: string): number {
  const { year, month, day, hour, minute } = wallClock;
  const wallClockMs = Date.UTC(year, month - 1, day, hour, minute);
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - millisecondsInDay, timezone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + millisecondsInDay, timezone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}
