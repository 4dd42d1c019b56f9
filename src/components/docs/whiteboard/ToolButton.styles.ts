import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';

export const useStyles = buildStyles(() => ({
  button: {
    width: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', width: 36, height: 36, borderWidth: 2, borderRadius: radius.round },
  dot: { borderRadius: radius.round },
}));
