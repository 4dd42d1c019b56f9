import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/design/palette';
import { getHitSlop, minTouchTarget, type IconSize } from '@/design/sizes';

import { Icon, type IconComponent } from './Icon';
import { useStyles } from './IconButton.styles';
import { Pressable } from './Pressable';

const iconColors = {
  plain: 'text',
  primary: 'onPrimary',
  tonal: 'primaryText',
  muted: 'text',
  outlined: 'text',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  /** The diameter in dp. A smaller button still has the minimum touch target. */
  size?: number;
  iconSize?: IconSize;
  color?: ColorName;
  /** Fills the icon's shape with its color. */
  isFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = minTouchTarget,
  iconSize = size < minTouchTarget ? 'md' : 'lg',
  color = iconColors[variant],
  isFilled,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      feedback={variant === 'plain' ? 'highlight' : 'opacity'}
      isDisabled={isDisabled}
      hitSlop={getHitSlop(size)}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon icon={icon} size={iconSize} color={color} fill={isFilled ? color : undefined} />
    </Pressable>
  );
}
