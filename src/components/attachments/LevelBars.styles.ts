import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const barWidth = 3;
export const maxBarHeight = 26;

export const useStyles = buildStyles(({ colors }) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: maxBarHeight,
    overflow: 'hidden',
  },
  bar: { width: barWidth, borderRadius: radius.round, backgroundColor: colors.outline },
  activeBar: { backgroundColor: colors.accent },
}));
