import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  preview: {
    marginTop: spacing.xs + spacing.xxs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.inset,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  // Fixed heights keep the message list from shifting while a doc loads or changes.
  whiteboard: { height: 168 },
  sheet: { height: 86 },
  fill: { flex: 1 },
  placeholder: { flex: 1, justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 6 },
  title: { flexShrink: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
