import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/design/palette';
import { useTheme } from '@/design/themes';

import { useStyles } from './Screen.styles';

interface ScreenProps {
  children: ReactNode;
  /** Extends under the status bar and applies the top inset itself, as `ScreenHeader` does. */
  header?: ReactNode;
  /** The vertical safe-area insets to apply. The horizontal ones always apply. */
  edges?: readonly ('top' | 'bottom')[];
  background?: ColorName;
  /** The style of the view around `children`. */
  style?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  edges = ['top', 'bottom'],
  background = 'background',
  style,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    marginTop: edges.includes('top') && !header ? insets.top : 0,
    marginBottom: edges.includes('bottom') ? insets.bottom : 0,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      <View style={[styles.fill, insetStyle, style]}>{children}</View>
    </View>
  );
}
