import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
}));
