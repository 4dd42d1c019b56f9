import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  menuButton: { marginRight: -spacing.md },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
