import { formatAverage, formatScore, scores } from './scores';

it('names every score', () => {
  expect(scores.map(formatScore)).toEqual([
    '1 star, Poor',
    '2 stars, Fair',
    '3 stars, Good',
    '4 stars, Very good',
    '5 stars, Excellent',
  ]);
});

it.each([
  [5, '5.0'],
  [14 / 3, '4.7'],
  [4.35, '4.4'],
])('formats the average %d as %s', (averageStars, expected) => {
  expect(formatAverage(averageStars)).toBe(expected);
});
