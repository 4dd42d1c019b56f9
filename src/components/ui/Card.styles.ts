import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { cardPadding } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  card: {
    padding: cardPadding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: elevation.card,
  },
}));
