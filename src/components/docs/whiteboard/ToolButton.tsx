import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import type { ColorName } from '@/design/palette';
import { useTheme } from '@/design/themes';

import { useStyles } from './ToolButton.styles';

interface ToolButtonProps {
  label: string;
  /** The color of the dot and of the selection ring. */
  color: ColorName;
  dotSize?: number;
  isSelected: boolean;
  onPress: () => void;
  /** Replaces the dot. */
  children?: ReactNode;
}

export function ToolButton(props: ToolButtonProps): ReactElement {
  const { label, dotSize = 26, isSelected, onPress, children } = props;
  const styles = useStyles();
  const color = useTheme().colors[props.color];
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      {isSelected && <View style={[styles.ring, { borderColor: color }]} />}
      {children ?? (
        <View style={[styles.dot, { width: dotSize, height: dotSize, backgroundColor: color }]} />
      )}
    </Pressable>
  );
}
