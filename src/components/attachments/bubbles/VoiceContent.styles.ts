import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const rateButtonHeight = 24;

export const useStyles = buildStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xxs },
  trailing: { minWidth: 38, alignItems: 'center' },
  rateButton: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: rateButtonHeight,
    borderRadius: radius.round,
    backgroundColor: colors.inverseSurface,
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flexShrink: 1, marginStart: 52, fontVariant: ['tabular-nums'] },
}));
