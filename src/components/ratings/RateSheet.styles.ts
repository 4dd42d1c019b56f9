import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { cardPadding, spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  heading: { alignItems: 'center', gap: spacing.xs },
  score: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xxs },
  comment: {
    gap: spacing.xs,
    padding: cardPadding,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  draftActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
}));
