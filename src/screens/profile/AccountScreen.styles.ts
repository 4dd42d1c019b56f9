import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  editButton: { alignItems: 'flex-end' },
}));
