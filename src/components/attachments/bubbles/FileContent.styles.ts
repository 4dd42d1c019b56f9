import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.xs },
  tile: {
    width: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.primaryBackground,
  },
  outgoingTile: { backgroundColor: colors.surface },
  labels: { flex: 1 },
}));
