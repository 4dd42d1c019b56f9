import { buildStyles } from '@/design/buildStyles';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  bar: { minHeight: minTouchTarget, paddingHorizontal: spacing.sm },
  content: { paddingHorizontal: spacing.xxl, paddingTop: 0 },
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  description: { alignSelf: 'stretch' },
}));
