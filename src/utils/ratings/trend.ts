import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { MonthlyRating } from '@/services/api/generated';
import { formatCount } from '@/utils/text/formatCount';

import { formatAverage, maxStars } from './scores';

/** In dp. Five stars are at `top` and one star is at `top + height`. */
export interface PlotArea {
  top: number;
  width: number;
  height: number;
}

interface TrendPoint {
  month: string;
  averageStars: number;
  x: number;
  y: number;
}

export function getScoreY(stars: number, { top, height }: PlotArea): number {
  return top + ((maxStars - stars) / (maxStars - 1)) * height;
}

/** Centers each month in a column of equal width. A month without ratings has no point. */
export function getTrendPoints(months: MonthlyRating[], plotArea: PlotArea): TrendPoint[] {
  const columnWidth = plotArea.width / months.length;
  return months.flatMap(({ month, averageStars }, index) => {
    if (averageStars === undefined) {
      return [];
    }
    const x = (index + 0.5) * columnWidth;
    return [{ month, averageStars, x, y: getScoreY(averageStars, plotArea) }];
  });
}

/** "Jan" or "January" for the `month` "2027-01". */
export function formatMonth(month: string, length: 'short' | 'long'): string {
  return format(parseISO(month), length === 'short' ? 'MMM' : 'MMMM');
}

/** The text alternative of the chart. */
export function describeTrend(months: MonthlyRating[]): string {
  return months
    .map(({ month, averageStars, ratingCount }) => {
      const result =
        averageStars === undefined
          ? 'no ratings'
          : `${formatAverage(averageStars)} from ${formatCount(ratingCount, 'rating')}`;
      return `${formatMonth(month, 'long')}: ${result}`;
    })
    .join('. ');
}
