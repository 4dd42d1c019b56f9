import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
}));
