import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const tabBarHeight = 56;

export const useStyles = buildStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: tabBarHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 44,
    height: 3,
    borderBottomLeftRadius: radius.tail,
    borderBottomRightRadius: radius.tail,
    backgroundColor: colors.accent,
  },
  badge: { position: 'absolute', top: -5, left: 15 },
}));
