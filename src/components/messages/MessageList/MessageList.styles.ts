import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  list: { flex: 1 },
  // While a page loads, the header takes no space. Otherwise an unmeasured row of that page would
  // take its position, become FlashList's scroll anchor and shift the messages once it is measured.
  overlayHeader: { position: 'absolute', top: 0, alignSelf: 'center', zIndex: 1 },
}));
