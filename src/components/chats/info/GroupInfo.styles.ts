import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  searchButton: { marginTop: -spacing.xs, marginBottom: -spacing.md },
}));
