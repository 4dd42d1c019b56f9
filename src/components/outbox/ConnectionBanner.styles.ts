import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const bannerHeight = 32;

export const useStyles = buildStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: bannerHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  offline: { backgroundColor: colors.inverseSurface },
  failure: { backgroundColor: colors.dangerBackground },
  text: { flexShrink: 1 },
}));
