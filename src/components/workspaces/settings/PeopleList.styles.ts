import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.md },
  filter: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  heading: { marginVertical: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  spinner: { width: minTouchTarget },
  menuSubtitle: { marginTop: -spacing.md },
  // Each row draws its part of one card. A shadow would show between rows, so it has a border.
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
