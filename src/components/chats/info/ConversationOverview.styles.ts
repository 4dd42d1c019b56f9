import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  overview: { gap: spacing.md, paddingTop: spacing.xl, paddingBottom: spacing.md },
  identity: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  avatar: { marginBottom: spacing.sm },
  title: { alignSelf: 'stretch' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
