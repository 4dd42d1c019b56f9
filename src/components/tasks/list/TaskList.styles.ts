import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  fixedHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
}));
