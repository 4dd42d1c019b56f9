import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  placeholder: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  skeleton: { gap: spacing.md },
}));
