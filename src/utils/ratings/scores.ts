import { formatCount } from '@/utils/text/formatCount';

const scoreWords = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

export const maxStars = scoreWords.length;

/** Every valid number of stars, ascending. */
export const scores = scoreWords.map((_, index) => index + 1);

export function getScoreWord(stars: number): string | undefined {
  return scoreWords[stars - 1];
}

/** "4 stars, Very good" */
export function formatScore(stars: number): string {
  return `${formatCount(stars, 'star')}, ${getScoreWord(stars)}`;
}

/** "4.6". `toFixed` alone rounds 4.35 down, because its binary value is slightly smaller. */
export function formatAverage(averageStars: number): string {
  return (Math.round(averageStars * 10) / 10).toFixed(1);
}
