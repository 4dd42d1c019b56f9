import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/design/palette';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';
import { useHasLargeText } from '@/design/useScaledWindowSize';

import { buttonHeights, useStyles } from './Button.styles';
import { Icon, type IconComponent } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const contentColors = {
  primary: 'onPrimary',
  secondary: 'text',
  tonal: 'primaryText',
  danger: 'onPrimary',
  dangerTonal: 'danger',
  text: 'primaryText',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentColors;
  size?: keyof typeof buttonHeights;
  /** Omitted with large text, which needs the width for the label. */
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shows a spinner and ignores presses. The button keeps its width. */
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier = maxFontScale.default,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const color = contentColors[variant];
  const hasSmallContent = size === 'small' || (variant === 'text' && size === 'medium');
  const iconSize = hasSmallContent ? 'sm' : 'md';
  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      hitSlop={getHitSlop(buttonHeights[size])}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isLoading && styles.loading, style]}
    >
      <View style={[styles.content, isLoading && styles.hiddenContent]}>
        {icon && !hasLargeText && <Icon icon={icon} size={iconSize} color={color} />}
        <Text
          variant={hasSmallContent ? 'callout' : 'body'}
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
      </View>
      {isLoading && <Spinner aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}
