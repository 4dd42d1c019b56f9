import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import type { ColorName } from '@/design/palette';
import { useTheme } from '@/design/themes';

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ColorName;
}

export function Spinner({ color = 'accent', ...indicatorProps }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} {...indicatorProps} />;
}
