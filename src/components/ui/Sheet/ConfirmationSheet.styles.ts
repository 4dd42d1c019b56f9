import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  summary: { gap: spacing.sm, padding: spacing.sm },
  icon: { alignSelf: 'center', marginBottom: spacing.sm },
  text: { textAlign: 'center' },
}));
