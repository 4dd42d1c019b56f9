import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const toolbarHeight = 70;

export const useStyles = buildStyles(({ colors, elevation, isDark }) => ({
  toolbar: { height: toolbarHeight, alignItems: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.round,
    // A shadow alone does not separate two dark surfaces.
    backgroundColor: isDark ? colors.surfaceMuted : colors.surface,
    boxShadow: elevation.raised,
  },
  tools: { flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 24, marginHorizontal: spacing.xxs, backgroundColor: colors.border },
  penOptions: {
    position: 'absolute',
    bottom: toolbarHeight,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
