import { buildStyles } from '@/design/buildStyles';
import { cardPadding, spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: cardPadding,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
}));
