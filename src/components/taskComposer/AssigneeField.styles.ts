import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const avatarSize = 44;

export const useStyles = buildStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  option: { alignItems: 'center', gap: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
  selectedRing: { borderColor: colors.primary },
  mark: { position: 'absolute', right: -5, bottom: -3, borderColor: colors.surface },
}));
