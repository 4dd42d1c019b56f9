import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { cardPadding, spacing } from '@/design/spacing';

export const maxValueHeight = 110;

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
  readOnlyValue: { flex: 1, maxHeight: maxValueHeight, marginLeft: spacing.xs },
  field: {
    flex: 1,
    paddingHorizontal: cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
}));
