import { pillHeight } from '@/components/composer/MessageComposer.styles';
import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  button: {
    width: pillHeight,
    height: pillHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: elevation.card,
  },
  pressed: { boxShadow: `0 0 0 7px ${colors.textSelection}` },
  lockHint: {
    position: 'absolute',
    bottom: pillHeight + spacing.xl,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: elevation.raised,
  },
}));
