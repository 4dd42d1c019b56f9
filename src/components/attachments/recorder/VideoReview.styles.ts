import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md, padding: spacing.lg },
  action: { flexGrow: 1 },
}));
