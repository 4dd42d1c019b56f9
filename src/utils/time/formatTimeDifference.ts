import { formatCount } from '@/utils/text/formatCount';

import { getUtcOffsetMs } from './getUtcOffsetMs';
import type { TimeContext } from './TimeContext';

/** "Same time as you", "6 hours behind you" or "4 hours 30 minutes ahead of you". */
export function formatTimeDifference(timezone: string, context: TimeContext): string {
  const differenceMs =
    getUtcOffsetMs(context.now, timezone) - getUtcOffsetMs(context.now, context.timezone);
  if (differenceMs === 0) return 'Same time as you';

  const totalMinutes = Math.abs(differenceMs) / 60_000;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && formatCount(minutes, 'minute'),
    differenceMs > 0 ? 'ahead of you' : 'behind you',
  ]
    .filter(Boolean)
    .join(' ');
}
