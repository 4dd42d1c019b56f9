import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  watchers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: minTouchTarget,
  },
  title: { flex: 1 },
}));
