import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  withAction: { paddingRight: 0 },
  labels: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.xs },
}));
