import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  container: { justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    padding: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
