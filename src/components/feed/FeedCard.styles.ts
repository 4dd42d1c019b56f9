import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  summary: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  action: { flex: 1 },
  age: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 1 },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
