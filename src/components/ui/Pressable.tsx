import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useStyles } from './Pressable.styles';

interface PressableProps extends Omit<NativePressableProps, 'style' | 'disabled'> {
  /** `highlight` replaces the background while pressed, so it suits rows that have none. */
  feedback?: 'opacity' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pressable({
  role = 'button',
  feedback = 'opacity',
  isDisabled = false,
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <NativePressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}
