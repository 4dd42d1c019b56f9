import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  list: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
  },
  card: { gap: spacing.lg, paddingBottom: spacing.xl },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
