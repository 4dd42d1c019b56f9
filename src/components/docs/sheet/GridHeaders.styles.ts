import { buildStyles } from '@/design/buildStyles';

import { columnAxis, columnHeaderHeight, rowAxis, rowHeaderWidth } from './sheetLayout';

export const useStyles = buildStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: { width: rowHeaderWidth, height: rowAxis.cellSizeDp },
  column: { width: columnAxis.cellSizeDp, height: columnHeaderHeight },
  selected: { backgroundColor: colors.primaryBackground },
}));
