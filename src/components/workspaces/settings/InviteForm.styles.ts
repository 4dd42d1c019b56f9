import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stack: { gap: spacing.sm },
  field: { flex: 1 },
}));
