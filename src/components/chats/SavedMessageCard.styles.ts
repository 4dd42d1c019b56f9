import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxxl,
  },
  labels: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
}));
