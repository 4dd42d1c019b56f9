/** The logo is the same in both themes. */
export const logoColors = {
  gradientStart: '#FB923C',
  gradientEnd: '#D14700',
  bubble: '#FFFFFF',
  check: '#E2590C',
} as const;
