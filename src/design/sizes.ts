export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 } as const;

export type IconSize = keyof typeof iconSizes;

export const minTouchTarget = 44;

/** Below this window width in dp, a row of several controls needs smaller labels. */
export const minRegularWidth = 375;

/** Returns the `hitSlop` that extends a control of `sizeDp` to the minimum touch target. */
export function getHitSlop(sizeDp: number): number {
  return Math.max(0, (minTouchTarget - sizeDp) / 2);
}
