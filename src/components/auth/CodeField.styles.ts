import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view without opacity, so only the text is transparent.
  input: { position: 'absolute', width: '100%', height: '100%', color: colors.transparentText },
}));
