import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xl, paddingBottom: spacing.sm },
  tile: { width: '33.3%', alignItems: 'center', gap: spacing.sm },
}));
