import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  frame: { flexShrink: 1 },
  line: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 1,
    alignItems: 'center',
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  chevron: {
    position: 'absolute',
    top: 1,
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
