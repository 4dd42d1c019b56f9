import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
