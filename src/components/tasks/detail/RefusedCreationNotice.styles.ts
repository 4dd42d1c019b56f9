import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  notice: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.dangerBackground,
  },
}));
