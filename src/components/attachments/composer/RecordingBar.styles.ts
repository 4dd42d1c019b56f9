import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  deleteButton: { marginStart: -spacing.lg },
  levels: { flex: 1 },
  cancelHint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  cancelText: { flexShrink: 1 },
}));
