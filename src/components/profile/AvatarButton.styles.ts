import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  spinner: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    backgroundColor: colors.mediaScrim,
  },
}));
