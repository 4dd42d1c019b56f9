import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { resolveTimezone } from './timezoneAliases';

const formatters = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

/**
 * Returns how far `timezone` is ahead of UTC at `instant`. date-fns-tz is not used here, because
 * near a DST transition its result depends on the device's timezone.
 *
 * An `Intl` call crosses into platform code on Hermes, so offsets are cached per UTC day; only a
 * day with a transition needs a call per instant.
 */
export function getUtcOffsetMs(instant: number, timezone: string): number {
  const dayIndex = Math.floor(instant / millisecondsInDay);
  const offsetMs = getMidnightOffsetMs(dayIndex, timezone);
  const hasTransition = offsetMs !== getMidnightOffsetMs(dayIndex + 1, timezone);
  return hasTransition ? readOffsetMs(instant, timezone) : offsetMs;
}

function getMidnightOffsetMs(dayIndex: number, timezone: string): number {
  const key = `${timezone} ${dayIndex}`;
  let offsetMs = midnightOffsets.get(key);
  if (offsetMs === undefined) {
    offsetMs = readOffsetMs(dayIndex * millisecondsInDay, timezone);
    midnightOffsets.set(key, offsetMs);
  }
  return offsetMs;
}

/** Parses the output of `format`, because `formatToParts` mislabels parts on Hermes for iOS. */
function readOffsetMs(instant: number, timezone: string): number {
  const text = getFormatter(timezone).format(instant);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  // With `hour12: false`, some engines print midnight as hour 24 of the day that it starts.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instant / millisecondsInMinute) * millisecondsInMinute;
}

function getFormatter(timezone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timezone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: resolveTimezone(timezone),
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formatters.set(timezone, formatter);
  }
  return formatter;
}
