import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  skeleton: { flex: 1, gap: spacing.sm, padding: spacing.lg },
  skeletonRow: { flexGrow: 1 },
}));
