import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
}));
