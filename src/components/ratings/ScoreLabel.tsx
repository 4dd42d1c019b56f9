import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatScore, getScoreWord } from '@/utils/ratings/scores';

import { useStyles } from './ScoreLabel.styles';
import { StarDisplay } from './StarDisplay';

interface ScoreLabelProps {
  stars: number;
  isProminent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A final rating, as stars and a word. */
export function ScoreLabel({ stars, isProminent = false, style }: ScoreLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${formatScore(stars)}`}
      style={[styles.label, style]}
    >
      <StarDisplay value={stars} size={isProminent ? 22 : 17} />
      <Text
        variant={isProminent ? 'callout' : 'footnote'}
        weight={isProminent ? 'semibold' : 'medium'}
        color={isProminent ? 'text' : 'textSecondary'}
      >
        {getScoreWord(stars)}
      </Text>
    </View>
  );
}
