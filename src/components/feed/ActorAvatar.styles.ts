import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const avatarSize = 40;
const badgeSize = 22;

export const useStyles = buildStyles(({ colors }) => ({
  avatar: { alignSelf: 'flex-start' },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: badgeSize,
    height: badgeSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
}));
