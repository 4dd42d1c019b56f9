import { buildStyles } from '@/design/buildStyles';

import { columnAxis, columnHeaderHeight, rowAxis, rowHeaderWidth } from './sheetLayout';

export const useStyles = buildStyles(({ colors }) => ({
  grid: { flex: 1, backgroundColor: colors.surfaceMuted },
  columnHeaders: { height: columnHeaderHeight, marginLeft: rowHeaderWidth, overflow: 'hidden' },
  columnHeaderTrack: {
    flexDirection: 'row',
    width: columnAxis.cellSizeDp * columnAxis.cellCount,
  },
  body: { flex: 1, flexDirection: 'row' },
  rowHeaders: { width: rowHeaderWidth, overflow: 'hidden' },
  rowHeaderTrack: { position: 'absolute' },
  viewport: { flex: 1, backgroundColor: colors.surface },
  cells: {
    width: columnAxis.cellSizeDp * columnAxis.cellCount,
    height: rowAxis.cellSizeDp * rowAxis.cellCount,
  },
}));
