import type { Cells } from '@/services/api/generated';

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export const firstCell: CellPosition = { rowIndex: 0, columnIndex: 0 };

export function getCellKey({ rowIndex, columnIndex }: CellPosition): string {
  return `${rowIndex},${columnIndex}`;
}

export function formatColumnName(columnIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + columnIndex);
}

/** Returns a name such as "C3". */
export function formatCellName({ rowIndex, columnIndex }: CellPosition): string {
  return `${formatColumnName(columnIndex)}${rowIndex + 1}`;
}

/** Returns `count` consecutive indexes. */
export function listIndexes(count: number, firstIndex = 0): number[] {
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

function listSpannedIndexes(indexes: number[]): number[] {
  const firstIndex = Math.min(...indexes);
  return indexes.length === 0 ? [] : listIndexes(Math.max(...indexes) - firstIndex + 1, firstIndex);
}

/** Returns the smallest rectangle that holds every filled cell. */
export function getUsedRows(cells: Cells): string[][] {
  const keyParts = Object.keys(cells)
    .filter((key) => cells[key])
    .map((key) => key.split(','));
  const rowIndexes = listSpannedIndexes(keyParts.map(([row]) => Number(row)));
  const columnIndexes = listSpannedIndexes(keyParts.map(([, column]) => Number(column)));
  return rowIndexes.map((rowIndex) =>
    columnIndexes.map((columnIndex) => cells[getCellKey({ rowIndex, columnIndex })] ?? ''),
  );
}
