import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  group: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.sm,
  },
  incoming: { borderTopStartRadius: radius.tail, backgroundColor: colors.surface },
  outgoing: {
    alignSelf: 'flex-end',
    borderTopEndRadius: radius.tail,
    backgroundColor: colors.outgoingBubble,
  },
}));
