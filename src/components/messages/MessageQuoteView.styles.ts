import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  quote: {
    flexDirection: 'row',
    minHeight: minTouchTarget,
    overflow: 'hidden',
    borderRadius: radius.inset,
    backgroundColor: colors.quoteBackground,
  },
  accentBar: { width: 3, backgroundColor: colors.accent },
  labels: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
