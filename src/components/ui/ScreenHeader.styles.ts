import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  center: { flex: 1, paddingRight: spacing.sm },
  withoutBack: { paddingLeft: spacing.md },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: minTouchTarget },
  labels: { flex: 1 },
}));
