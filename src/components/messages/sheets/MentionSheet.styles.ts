import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  // The row and the menu's header both apply the screen margin.
  member: { marginHorizontal: -spacing.lg },
}));
