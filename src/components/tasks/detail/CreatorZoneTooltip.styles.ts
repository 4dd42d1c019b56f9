import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  tooltip: {
    position: 'absolute',
    right: 0,
    bottom: '100%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inverseSurface,
    boxShadow: elevation.raised,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
