import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './Card.styles';
import { Pressable } from './Pressable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so `children` must not contain a control. */
  onPress?: () => void;
}

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return <Pressable onPress={() => onPress()} style={[styles.card, style]} {...viewProps} />;
  }
  return <View style={[styles.card, style]} {...viewProps} />;
}
