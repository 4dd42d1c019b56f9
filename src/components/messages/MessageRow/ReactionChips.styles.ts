import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const reactionChipHeight = 24;

export const useStyles = buildStyles(({ colors }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: '80%',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: minTouchTarget,
    minHeight: reactionChipHeight,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.primaryBackground },
}));
