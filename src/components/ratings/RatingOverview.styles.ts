import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  overview: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  average: { alignItems: 'center' },
  averageText: { fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  distribution: { flex: 1, gap: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  barLabel: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1 },
  skeletonBars: { flex: 1, gap: spacing.sm, paddingVertical: 6 },
}));
