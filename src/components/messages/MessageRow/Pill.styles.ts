import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs + spacing.xxs,
    maxWidth: '95%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  day: { marginTop: spacing.md, marginBottom: spacing.xs },
  notice: { marginVertical: spacing.xxs },
  text: { flexShrink: 1 },
}));
