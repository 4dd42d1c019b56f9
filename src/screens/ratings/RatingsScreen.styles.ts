import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  directions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  listHeader: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
}));
