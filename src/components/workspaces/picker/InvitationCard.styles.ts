import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const workspaceAvatarSize = 48;

export const useStyles = buildStyles(() => ({
  card: { gap: spacing.md, paddingHorizontal: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
  fill: { flex: 1 },
}));
