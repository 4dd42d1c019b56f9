import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const buttonHeights = { small: 34, medium: 44, large: 50 } as const;

export const useStyles = buildStyles(({ colors }) => ({
  button: {
    minWidth: minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: {
    minHeight: buttonHeights.small,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
  medium: { minHeight: buttonHeights.medium },
  large: { minHeight: buttonHeights.large },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tonal: { backgroundColor: colors.primaryBackground },
  danger: { backgroundColor: colors.danger },
  dangerTonal: { backgroundColor: colors.dangerBackground },
  text: { paddingHorizontal: 0 },
  loading: { opacity: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hiddenContent: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
