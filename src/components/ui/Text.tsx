import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/design/palette';
import {
  fontFamilies,
  maxFontScale,
  textStyles,
  type FontWeight,
  type TextVariant,
} from '@/design/textStyles';
import { useTheme } from '@/design/themes';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const IsInsideTextContext = createContext(false);

/** Inside another `Text` or a `TextInput`, it inherits every style that its props leave out. */
export function Text({
  variant,
  weight,
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = useContext(IsInsideTextContext);
  return (
    <IsInsideTextContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale.default}
        style={[
          !isNested && { ...textStyles.body, minWidth: 0, color: colors.text },
          variant && textStyles[variant],
          weight && { fontFamily: fontFamilies[weight] },
          color && { color: colors[color] },
          align && { textAlign: align },
          style,
        ]}
        {...textProps}
      />
    </IsInsideTextContext>
  );
}
