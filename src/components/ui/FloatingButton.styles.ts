import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const floatingButtonSize = 56;
export const floatingButtonMargin = spacing.lg;

export const useStyles = buildStyles(({ elevation }) => ({
  button: {
    position: 'absolute',
    right: floatingButtonMargin,
    bottom: floatingButtonMargin,
    boxShadow: elevation.floating,
  },
}));
