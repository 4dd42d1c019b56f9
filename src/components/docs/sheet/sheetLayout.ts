import { minTouchTarget } from '@/design/sizes';
import type { GridAxis } from '@/utils/docs/gridAxis';
import { LIMITS } from '@/utils/text/limits';

export const rowAxis: GridAxis = {
  cellSizeDp: minTouchTarget,
  cellCount: LIMITS.maxSheetRowCount,
  overscanCount: 4,
};

export const columnAxis: GridAxis = {
  cellSizeDp: 108,
  cellCount: LIMITS.maxSheetColumnCount,
  overscanCount: 1,
};

export const rowHeaderWidth = 38;
export const columnHeaderHeight = 30;
