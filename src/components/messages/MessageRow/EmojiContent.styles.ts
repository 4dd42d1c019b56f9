import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  emoji: { fontSize: 44, lineHeight: 56 },
  timestamp: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  incomingTimestamp: { alignSelf: 'flex-start', marginStart: 0 },
}));
