import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.round },
  label: { fontSize: 12, lineHeight: 16 },
}));
