import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

const trackWidth = 46;
const thumbSize = 24;

export const checkedThumbOffset = trackWidth - thumbSize - 2 * spacing.xxs;

export const useStyles = buildStyles(({ colors, elevation }) => ({
  track: {
    width: trackWidth,
    padding: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: thumbSize,
    height: thumbSize,
    borderRadius: radius.round,
    backgroundColor: colors.switchThumb,
    boxShadow: elevation.card,
  },
}));
