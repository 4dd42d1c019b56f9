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
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '50%' },
  value: { flexShrink: 1, textAlign: 'right' },
}));
