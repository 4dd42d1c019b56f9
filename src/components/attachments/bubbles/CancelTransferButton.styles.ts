import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';

export const useStyles = buildStyles(({ colors }) => ({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
}));
