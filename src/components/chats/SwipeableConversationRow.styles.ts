import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  panel: { width: 104, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  mute: { backgroundColor: colors.textSecondary },
  archive: { backgroundColor: colors.primary },
}));
