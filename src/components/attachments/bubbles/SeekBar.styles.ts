import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';

export const useStyles = buildStyles(() => ({
  bar: { flex: 1, justifyContent: 'center', height: minTouchTarget },
}));
