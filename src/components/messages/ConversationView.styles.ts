import { bannerHeight } from '@/components/outbox/ConnectionBanner.styles';
import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  // Extends behind the rounded corners of the task's header.
  taskBanner: {
    minHeight: bannerHeight + radius.card,
    marginTop: -radius.card,
    paddingTop: spacing.xs + radius.card,
  },
  typingPill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: elevation.raised,
  },
}));
