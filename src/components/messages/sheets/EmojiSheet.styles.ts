import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const emojiCellSize = 48;
export const gridPadding = spacing.md;

export const useStyles = buildStyles(() => ({
  search: { marginHorizontal: spacing.lg },
  categoryBar: { flexGrow: 0, flexShrink: 0 },
  categories: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  grid: { paddingHorizontal: gridPadding, paddingTop: spacing.xs },
  cell: {
    height: emojiCellSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  emoji: { fontSize: 30, lineHeight: 38 },
}));
