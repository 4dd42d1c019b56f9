import type { ReactElement } from 'react';
import { View } from 'react-native';

import { barWidth, maxBarHeight, useStyles } from './LevelBars.styles';

interface LevelBarsProps {
  /** From 0 to 100. */
  levels: number[];
  /** How many bars, from the start, have the accent color. */
  activeCount?: number;
}

export function LevelBars({ levels, activeCount = levels.length }: LevelBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeCount && styles.activeBar,
            { height: Math.max(barWidth, (maxBarHeight * level) / 100) },
          ]}
        />
      ))}
    </View>
  );
}
