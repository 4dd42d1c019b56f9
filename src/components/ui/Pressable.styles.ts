import { buildStyles } from '@/design/buildStyles';
import { opacity } from '@/design/opacity';

export const useStyles = buildStyles(({ colors }) => ({
  opacity: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
