import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  card: { gap: spacing.md },
  stack: { alignItems: 'flex-start', gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedLabels: { alignSelf: 'stretch' },
  labels: { flex: 1 },
}));
