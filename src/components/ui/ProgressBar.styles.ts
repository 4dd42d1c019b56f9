import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const useStyles = buildStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
