import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  // The inputs' own touch targets provide the space above and below.
  fields: { marginTop: -spacing.sm, marginBottom: -spacing.lg },
  error: { marginBottom: spacing.md },
  description: { minHeight: minTouchTarget },
}));
