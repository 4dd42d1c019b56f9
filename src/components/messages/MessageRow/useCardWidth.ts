import { useWindowDimensions } from 'react-native';

import { spacing } from '@/design/spacing';
import { useHasLargeText } from '@/design/useScaledWindowSize';

import { maxBubbleWidthPercent } from './Bubble.styles';

const maxCardWidth = 234;

/** Returns the width in dp of an attachment or doc inside its bubble. */
export function useCardWidth(): number {
  const hasLargeText = useHasLargeText();
  const rowWidth = useWindowDimensions().width - 2 * spacing.sm;
  const maxBubbleWidth = Math.floor((rowWidth * maxBubbleWidthPercent) / 100);
  const availableWidth = maxBubbleWidth - 2 * spacing.md;
  return hasLargeText ? availableWidth : Math.min(maxCardWidth, availableWidth);
}
