import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  card: { width: 256, maxWidth: '100%', gap: spacing.sm },
  summary: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  headingLabel: { flex: 1 },
}));
