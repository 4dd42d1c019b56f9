import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: elevation.raised },
  list: { maxHeight: 180, borderRadius: radius.card },
  compactList: { maxHeight: 130 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
}));
