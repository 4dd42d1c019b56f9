import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  summaryLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  summary: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  summaryText: { flexShrink: 1 },
  cardStamp: { marginTop: spacing.xs },
}));
