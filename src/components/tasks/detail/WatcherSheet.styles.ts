import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  removeButton: { marginRight: spacing.xs },
  footerButton: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
