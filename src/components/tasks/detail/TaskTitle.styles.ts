import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  column: { gap: spacing.xs },
  title: { flex: 1 },
  // As wide as the widest status, so that a tap on a chip never rewraps the title above it.
  statusBeside: { minWidth: 84, alignItems: 'flex-end', paddingTop: 3 },
  statusBelow: { alignItems: 'flex-start' },
}));
