import { buildStyles } from '@/design/buildStyles';
import { cardPadding, spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  card: { gap: spacing.xs },
  // The negative margin extends the touch target over the card's padding.
  summary: { gap: spacing.sm, margin: -cardPadding, padding: cardPadding },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  titleStack: { gap: spacing.xs },
  title: { flex: 1 },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
