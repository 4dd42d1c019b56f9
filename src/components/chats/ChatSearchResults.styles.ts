import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
