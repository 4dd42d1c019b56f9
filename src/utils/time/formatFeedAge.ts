import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getDayOffset } from './formatDate';
import { formatTime } from './formatTime';
import type { TimeContext } from './TimeContext';

/** "now", "2m" or "1h" today; "17:20" on earlier days, whose section header gives the date. */
export function formatFeedAge(timestamp: string, context: TimeContext): string {
  if (getDayOffset(timestamp, context) < 0) return formatTime(timestamp, context);
  const ageMs = context.now - Date.parse(timestamp);
  if (ageMs < millisecondsInMinute) return 'now';
  if (ageMs < millisecondsInHour) return `${Math.floor(ageMs / millisecondsInMinute)}m`;
  return `${Math.floor(ageMs / millisecondsInHour)}h`;
}
