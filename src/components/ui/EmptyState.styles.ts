import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  labels: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: { maxWidth: '100%', alignItems: 'center', gap: spacing.xs },
}));
