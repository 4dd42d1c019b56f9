import { describeInDeviceTimezones } from '../../../test/support/deviceTimezones';
import { describeTrend, getTrendPoints } from './trend';

const months = [
  { month: '2026-11', ratingCount: 1, averageStars: 1 },
  { month: '2026-12', ratingCount: 0 },
  { month: '2027-01', ratingCount: 2, averageStars: 4.5 },
];

it('plots no point for a month without ratings', () => {
  expect(getTrendPoints(months, { top: 10, width: 300, height: 80 })).toEqual([
    { month: '2026-11', averageStars: 1, x: 50, y: 90 },
    { month: '2027-01', averageStars: 4.5, x: 250, y: 20 },
  ]);
});

describeInDeviceTimezones('describeTrend', () => {
  it('describes each month', () => {
    expect(describeTrend(months)).toBe(
      'November: 1.0 from 1 rating. December: no ratings. January: 4.5 from 2 ratings',
    );
  });
});
