import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const progressChipHeight = 38;

export const useStyles = buildStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: minTouchTarget,
    minHeight: progressChipHeight,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
