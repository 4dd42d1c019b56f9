import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';

/** In dp: the width of a star, and of the touch target around it. */
export const starSizes = {
  small: { iconSize: 26, targetWidth: minTouchTarget },
  medium: { iconSize: 30, targetWidth: 46 },
  large: { iconSize: 36, targetWidth: 52 },
  extraLarge: { iconSize: 44, targetWidth: 57 },
} as const;

export const useStyles = buildStyles(() => ({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  target: {
    flexShrink: 1,
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
