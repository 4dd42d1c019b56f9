import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  onTimeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  onTimeBar: { flex: 1 },
}));
