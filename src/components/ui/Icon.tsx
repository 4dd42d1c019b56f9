import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/design/palette';
import { iconSizes, type IconSize } from '@/design/sizes';
import { useTheme } from '@/design/themes';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  /** A size token, or a size in dp. */
  size?: IconSize | number;
  color?: ColorName;
  fill?: ColorName;
  strokeWidth?: number;
  /** The accessible name. Without it, the icon is hidden from screen readers. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  fill,
  strokeWidth = 2,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const hasLabel = label !== undefined;
  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!hasLabel}
    >
      <Glyph
        size={typeof size === 'number' ? size : iconSizes[size]}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
