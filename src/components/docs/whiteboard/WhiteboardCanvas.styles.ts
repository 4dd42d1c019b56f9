import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  hint: {
    position: 'absolute',
    maxWidth: 240,
    alignItems: 'center',
    gap: spacing.lg,
    pointerEvents: 'none',
  },
  hintText: { backgroundColor: colors.surface },
}));
