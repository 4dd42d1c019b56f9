import { buildStyles } from '@/design/buildStyles';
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
}));
