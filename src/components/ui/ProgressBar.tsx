import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/design/motion';
import type { ColorName } from '@/design/palette';
import { useTheme } from '@/design/themes';

import { useStyles } from './ProgressBar.styles';

interface ProgressFillProps {
  /** From 0 to 100. */
  percent: number;
  color?: ColorName;
}

interface ProgressBarProps extends ProgressFillProps {
  /** The id of the item shown. The bar does not animate when it changes, as in a recycled row. */
  recyclingKey?: string;
  /** The accessible name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  percent,
  color,
  recyclingKey,
  label = 'Progress',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <ProgressFill key={recyclingKey} percent={percent} color={color} />
    </View>
  );
}

function ProgressFill({ percent, color = 'accent' }: ProgressFillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.slow }),
  }));
  return <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />;
}
