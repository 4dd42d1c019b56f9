import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const useStyles = buildStyles(() => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
