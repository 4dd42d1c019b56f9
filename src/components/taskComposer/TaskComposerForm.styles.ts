import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  restoredNotice: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryBackground,
  },
  footer: { flexWrap: 'wrap', rowGap: spacing.xs },
  sendButton: { marginLeft: 'auto' },
  shrinking: { flexShrink: 1 },
}));
