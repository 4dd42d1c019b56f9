import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const columnCount = 3;

export const useStyles = buildStyles(({ colors }) => ({
  grid: { paddingHorizontal: spacing.lg - spacing.xxs },
  cell: { aspectRatio: 1, padding: spacing.xxs },
  tile: {
    flex: 1,
    borderRadius: radius.inset,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '33.3%' },
}));
