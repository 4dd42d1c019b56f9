import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
