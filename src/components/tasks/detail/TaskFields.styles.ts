import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // Starts the deadline at the same offset for every name that fits this width.
  firstColumn: { flexGrow: 0, minWidth: '45%', paddingRight: spacing.xs },
  texts: { flexShrink: 1 },
}));
