import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const maxBubbleWidthPercent = 80;

export const useStyles = buildStyles(({ colors, elevation }) => ({
  container: { maxWidth: `${maxBubbleWidthPercent}%` },
  frame: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: elevation.card,
  },
  outgoing: { backgroundColor: colors.outgoingBubble },
  taskCard: { paddingTop: spacing.md, backgroundColor: colors.surface },
  incomingTail: { borderTopStartRadius: radius.tail },
  outgoingTail: { borderTopEndRadius: radius.tail },
  forwarded: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  quote: { marginHorizontal: -spacing.xs, marginTop: spacing.xxs, marginBottom: spacing.xs },
}));
