import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './CardSegment.styles';

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One row's part of a card, for a virtualized list, whose rows a `CardGroup` cannot enclose. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}
