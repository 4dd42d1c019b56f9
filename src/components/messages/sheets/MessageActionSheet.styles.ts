import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  reactions: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  reaction: {
    flex: 1,
    maxWidth: minTouchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surfaceMuted,
  },
  selectedReaction: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.primaryBackground,
  },
  emoji: { fontSize: 22, lineHeight: 28 },
}));
