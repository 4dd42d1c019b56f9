import type { Cells } from '@/services/api/generated';
import { splitAtCodePoint } from '@/utils/text/codePoints';
import { formatCount } from '@/utils/text/formatCount';
import { LIMITS } from '@/utils/text/limits';

import { formatColumnName, getCellKey, type CellPosition } from './cells';
import { parseTabSeparatedText } from './tabSeparatedText';

interface PastedCells {
  cells: Cells;
  /** The filled cells that fall outside the sheet. */
  outsideCount: number;
  truncatedCount: number;
}

/** Lays copied cells out from `origin`. An empty copied cell clears its target. */
export function getPastedCells(text: string, origin: CellPosition): PastedCells {
  const pasted: PastedCells = { cells: {}, outsideCount: 0, truncatedCount: 0 };
  parseTabSeparatedText(text).forEach((row, rowOffset) => {
    row.forEach((field, columnOffset) => {
      const rowIndex = origin.rowIndex + rowOffset;
      const columnIndex = origin.columnIndex + columnOffset;
      if (rowIndex < LIMITS.maxSheetRowCount && columnIndex < LIMITS.maxSheetColumnCount) {
        const [head, tail] = splitAtCodePoint(field, LIMITS.maxSheetCellLength);
        pasted.cells[getCellKey({ rowIndex, columnIndex })] = head;
        pasted.truncatedCount += tail ? 1 : 0;
      } else if (field) {
        pasted.outsideCount += 1;
      }
    });
  });
  return pasted;
}

export function formatPasteSummary({ cells, outsideCount, truncatedCount }: PastedCells): string {
  const lastColumnName = formatColumnName(LIMITS.maxSheetColumnCount - 1);
  return [
    `Pasted ${formatCount(Object.keys(cells).length, 'cell')}.`,
    outsideCount > 0 &&
      `${formatCount(outsideCount, 'cell')} didn’t fit: a sheet ends at row ${LIMITS.maxSheetRowCount} and column ${lastColumnName}.`,
    truncatedCount > 0 &&
      `${formatCount(truncatedCount, 'cell was', 'cells were')} cut to ${LIMITS.maxSheetCellLength} characters.`,
  ]
    .filter(Boolean)
    .join(' ');
}
