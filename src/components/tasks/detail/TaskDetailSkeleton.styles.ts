import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors, elevation }) => ({
  header: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: elevation.card,
  },
  fields: { flexDirection: 'row', gap: spacing.lg },
  messages: { gap: spacing.md, padding: spacing.lg },
  ownMessage: { alignSelf: 'flex-end' },
}));
