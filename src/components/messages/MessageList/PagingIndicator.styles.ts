import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';

export const useStyles = buildStyles(() => ({
  // FlashList does not compensate for a header that changes its height.
  indicator: { minHeight: minTouchTarget, alignItems: 'center', justifyContent: 'center' },
}));
