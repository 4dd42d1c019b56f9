import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { cardPadding, spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  header: { zIndex: 1, backgroundColor: colors.surface, boxShadow: elevation.card },
  expandedHeader: {
    // In the dark theme, the shadow alone does not separate the header from a bubble beneath it.
    borderBottomWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
  controlsViewport: { flexShrink: 0, marginBottom: cardPadding },
  controls: { paddingTop: spacing.md },
  texts: { gap: spacing.xs },
}));
