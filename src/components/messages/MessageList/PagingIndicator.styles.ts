import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  indicator: { minHeight: minTouchTarget, alignItems: 'center', justifyContent: 'center' },
  spinner: {
    padding: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: elevation.raised,
  },
}));
