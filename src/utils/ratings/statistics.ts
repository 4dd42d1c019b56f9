import type { RatingStatistics } from '@/services/api/generated';

type DeadlineCounts = Pick<RatingStatistics, 'deadlineTaskCount' | 'onTimeTaskCount'>;

/** Returns `undefined` if no completed task had a deadline, and 100 only if none was late. */
export function getOnTimePercent(counts: DeadlineCounts): number | undefined {
  const { deadlineTaskCount, onTimeTaskCount } = counts;
  if (deadlineTaskCount === 0) {
    return undefined;
  }
  const percent = Math.round((onTimeTaskCount / deadlineTaskCount) * 100);
  return onTimeTaskCount < deadlineTaskCount ? Math.min(percent, 99) : percent;
}
