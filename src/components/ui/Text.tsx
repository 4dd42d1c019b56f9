import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/design/palette';
import { fontFamilies, textStyles, type FontWeight, type TextVariant } from '@/design/textStyles';
import { useTheme } from '@/design/themes';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        textStyles[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
