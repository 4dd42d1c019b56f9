import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  entry: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
}));
