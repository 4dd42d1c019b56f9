import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

import { columnAxis, rowAxis } from './sheetLayout';

export const useStyles = buildStyles(({ colors }) => ({
  cell: {
    position: 'absolute',
    width: columnAxis.cellSizeDp,
    height: rowAxis.cellSizeDp,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selection: {
    position: 'absolute',
    top: 0,
    right: -1,
    bottom: -1,
    left: 0,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
