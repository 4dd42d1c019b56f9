import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  time: { alignItems: 'flex-end' },
}));
