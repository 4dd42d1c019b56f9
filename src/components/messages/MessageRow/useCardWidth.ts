import { useWindowDimensions } from 'react-native';

import { spacing } from '@/design/spacing';

import { maxBubbleWidthPercent } from './Bubble.styles';

const maxCardWidth = 234;

/** Returns the width in dp of an attachment or doc inside its bubble. */
export function useCardWidth(): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.sm;
  const maxBubbleWidth = Math.floor((rowWidth * maxBubbleWidthPercent) / 100);
  return Math.min(maxCardWidth, maxBubbleWidth - 2 * spacing.md);
}
