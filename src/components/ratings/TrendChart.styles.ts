import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const axisWidth = spacing.lg;
export const chartHeight = 144;

export const useStyles = buildStyles(() => ({
  months: { flexDirection: 'row', paddingLeft: axisWidth },
  month: { flex: 1 },
}));
