import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'box-only' },
  backdrop: { backgroundColor: colors.overlay },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.sheetHandle,
  },
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
