import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { scores } from '@/utils/ratings/scores';

import { useStyles } from './StarDisplay.styles';

interface StarDisplayProps {
  /** May have a fraction, which fills part of a star. */
  value: number;
  size: number;
}

/** Decorative: the caller also shows the score as text. */
export function StarDisplay({ value, size }: StarDisplayProps): ReactElement {
  const styles = useStyles();
  const filledStar = <Icon icon={Star} size={size} color="star" fill="star" strokeWidth={1.5} />;
  return (
    <View style={styles.stars}>
      {scores.map((stars) => {
        const filledShare = value - (stars - 1);
        if (filledShare >= 1) {
          return <View key={stars}>{filledStar}</View>;
        }
        const isPartial = filledShare > 0;
        return (
          <View key={stars}>
            <Icon
              icon={Star}
              size={size}
              color={isPartial ? 'star' : 'outline'}
              strokeWidth={1.5}
            />
            {isPartial && (
              <View style={[styles.filledPart, { width: size * filledShare }]}>{filledStar}</View>
            )}
          </View>
        );
      })}
    </View>
  );
}
