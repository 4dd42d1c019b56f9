import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  submitButton: { marginRight: spacing.md },
  nameField: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
}));
