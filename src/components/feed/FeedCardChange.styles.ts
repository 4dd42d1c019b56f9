import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  change: { gap: spacing.xs, paddingTop: spacing.xs },
  deadlines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  previousDeadline: { textDecorationLine: 'line-through' },
}));
