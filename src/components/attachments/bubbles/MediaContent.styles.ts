import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

/** How far the image extends into the bubble's padding on each side. */
export const horizontalOverhang = spacing.sm;

export const useStyles = buildStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -horizontalOverhang,
    marginVertical: -spacing.xxs,
    borderRadius: radius.card - spacing.xs,
    overflow: 'hidden',
  },
  belowHeader: { marginTop: spacing.xs },
  playBadge: {
    padding: 14,
    borderRadius: radius.round,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  timestamp: {
    position: 'absolute',
    bottom: 6,
    end: 6,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.mediaScrim,
  },
}));
