import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale } from '@/design/textStyles';

import { useStyles } from './Badge.styles';
import { formatBadgeCount } from './formatBadgeCount';
import { Text } from './Text';

interface BadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  tone?: 'primary' | 'neutral';
  size?: 'small' | 'medium';
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  count,
  tone = 'primary',
  size = 'medium',
  style,
}: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[size], styles[tone], style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
