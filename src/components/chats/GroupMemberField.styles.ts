import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  selection: { minHeight: 50, justifyContent: 'center', marginTop: spacing.xs },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { maxWidth: 200 },
  message: { paddingHorizontal: spacing.lg },
}));
