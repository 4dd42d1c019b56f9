import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labeled: { flex: 1 },
  thin: { flex: 1, height: 3 },
  percent: { minWidth: 38, textAlign: 'right' },
}));
