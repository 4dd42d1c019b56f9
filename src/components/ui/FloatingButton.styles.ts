import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const floatingButtonSize = 56;

export const useStyles = buildStyles(({ elevation }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    boxShadow: elevation.floating,
  },
}));
