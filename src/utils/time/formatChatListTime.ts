import { daysInWeek } from 'date-fns/constants';

import { formatDate, formatWeekday, getDayOffset } from './formatDate';
import { formatTime } from './formatTime';
import type { TimeContext } from './TimeContext';

/** "15:38" today, "Yesterday", "Sun" within a week, then "4 Jan". */
export function formatChatListTime(timestamp: string, context: TimeContext): string {
  const ageInDays = -getDayOffset(timestamp, context);
  if (ageInDays <= 0) return formatTime(timestamp, context);
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays < daysInWeek) return formatWeekday(timestamp, context.timezone);
  return formatDate(timestamp, context);
}
