import { StyleSheet, type TextStyle } from 'react-native';

import { buildStyles } from '@/design/buildStyles';
import { fontFamilies, textStyles } from '@/design/textStyles';

function mapTokens<Name extends string, Value>(
  tokens: Record<Name, Value>,
  getStyle: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, getStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}

export const layoutStyles = StyleSheet.create({
  outermost: { minWidth: 0 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const variantStyles = StyleSheet.create(textStyles);

export const weightStyles = StyleSheet.create(
  mapTokens(fontFamilies, (fontFamily) => ({ fontFamily })),
);

export const useColorStyles = buildStyles(({ colors }) =>
  mapTokens(colors, (color) => ({ color })),
);
