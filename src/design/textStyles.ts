export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, fontFamily: fontFamilies.bold },
  headline: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: fontFamilies.bold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  callout: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  footnote: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof textStyles;

/** Upper bounds of the system text size. `compact` is for headers, bars, chips, badges and tags. */
export const maxFontScale = { default: 2, compact: 1.4 } as const;
