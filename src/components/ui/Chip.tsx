import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/design/palette';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';

import { chipHeight, useStyles } from './Chip.styles';
import { formatBadgeCount } from './formatBadgeCount';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

const contentColors = {
  outlined: 'text',
  tonal: 'primaryText',
  selected: 'onPrimary',
} satisfies Record<string, ColorName>;

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'tonal';
  /** When set, to either value, the chip has the `radio` role. Otherwise it is a `button`. */
  isSelected?: boolean;
  /** Uses smaller text and padding, for a row of chips on a narrow screen. */
  isCompact?: boolean;
  count?: number;
  icon?: IconComponent;
  /** An element before the label, such as an avatar. */
  leading?: ReactNode;
  /** Adds a second button, which is named by `dismissLabel`. */
  onDismiss?: () => void;
  dismissLabel?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  variant = 'outlined',
  isSelected,
  isCompact = false,
  count,
  icon,
  leading,
  onDismiss,
  dismissLabel = `Remove ${label}`,
  'aria-label': accessibleName = count === undefined ? label : `${label}, ${count}`,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? 'selected' : variant;
  const color = contentColors[appearance];
  return (
    <View style={[styles.chip, styles[appearance], style]}>
      <Pressable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-checked={isSelected}
        aria-label={accessibleName}
        hitSlop={{ top: getHitSlop(chipHeight), bottom: getHitSlop(chipHeight) }}
        onPress={() => onPress()}
        style={[
          styles.content,
          isCompact && styles.compact,
          Boolean(leading) && styles.withLeading,
          onDismiss && styles.withDismiss,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text
          variant={isCompact ? 'footnote' : 'callout'}
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text
            variant="callout"
            weight="medium"
            color={isSelected ? color : 'textSecondary'}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {formatBadgeCount(count)}
          </Text>
        )}
      </Pressable>
      {onDismiss && (
        <IconButton
          icon={X}
          label={dismissLabel}
          size={chipHeight}
          iconSize="xs"
          color={color}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}
