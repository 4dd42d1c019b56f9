import { secondsInMinute } from 'date-fns/constants';

/** "0:42", "12:05". A player reports NaN until its media has loaded, which gives "0:00". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Number.isFinite(durationSec) ? Math.max(0, Math.floor(durationSec)) : 0;
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`;
}
