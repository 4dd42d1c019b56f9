import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/design/radius';
import { useTheme } from '@/design/themes';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape. The enclosing `SkeletonGroup` animates and labels it. */
export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = radius.round,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius, backgroundColor: colors.surfaceMuted }, style]} />
  );
}
