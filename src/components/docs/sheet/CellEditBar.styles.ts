import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { cardPadding, spacing } from '@/design/spacing';

export const editBarHeight = minTouchTarget + 2 * spacing.sm;

export const useStyles = buildStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cellName: {
    minWidth: 48,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.primaryBackground,
  },
  field: {
    flex: 1,
    paddingHorizontal: cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
}));
