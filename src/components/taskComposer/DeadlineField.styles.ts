import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { paddingTop: 0 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.md,
  },
  lastChipGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  chip: { flexShrink: 1 },
  growing: { flexGrow: 1 },
}));
