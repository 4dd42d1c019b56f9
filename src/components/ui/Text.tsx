import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/design/palette';
import { maxFontScale, type FontWeight, type TextVariant } from '@/design/textStyles';

import { layoutStyles, useColorStyles, variantStyles, weightStyles } from './Text.styles';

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
  const colorStyles = useColorStyles();
  const isNested = useContext(IsInsideTextContext);
  return (
    <IsInsideTextContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : maxFontScale.default}
        style={[
          !isNested && [layoutStyles.outermost, variantStyles.body, colorStyles.text],
          variant && variantStyles[variant],
          weight && weightStyles[weight],
          color && colorStyles[color],
          align && layoutStyles[align],
          style,
        ]}
        {...textProps}
      />
    </IsInsideTextContext>
  );
}
