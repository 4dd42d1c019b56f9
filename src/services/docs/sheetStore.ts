import { createStore, type StoreApi } from 'zustand';

import type { Cells } from '@/services/api/generated';
import { firstCell, getCellKey, type CellPosition } from '@/utils/docs/cells';
import { LIMITS } from '@/utils/text/limits';

interface SheetState {
  /** The doc's cells, queued changes included. */
  savedCells: Cells;
  /** The cells that were changed since the last autosave. */
  unsavedCells: Cells;
  selection: CellPosition;
  /** The last paste. Its rows are kept in view for as long as `origin` is the selection. */
  paste?: { origin: CellPosition; rowCount: number };
}

/** The state of one open sheet. Each cell subscribes to its own part, so typing renders no other. */
export type SheetStore = StoreApi<SheetState>;

export function createSheetStore(savedCells: Cells = {}): SheetStore {
  return createStore<SheetState>(() => ({ savedCells, unsavedCells: {}, selection: firstCell }));
}

export function selectCellText({ savedCells, unsavedCells }: SheetState, key: string): string {
  return unsavedCells[key] ?? savedCells[key] ?? '';
}

export function selectSelectedText(state: SheetState): string {
  return selectCellText(state, getCellKey(state.selection));
}

/** The cell to show in addition to the selected one, if the viewport has room for both. */
export function selectLastCellToShow({ selection, paste }: SheetState): CellPosition {
  const rowCount = paste?.origin === selection ? paste.rowCount : 1;
  return {
    ...selection,
    rowIndex: Math.min(selection.rowIndex + rowCount, LIMITS.maxSheetRowCount) - 1,
  };
}

export function selectHasUnsavedCells({ unsavedCells }: SheetState): boolean {
  return Object.keys(unsavedCells).length > 0;
}

export function isCellEdit(state: SheetState, previousState: SheetState): boolean {
  return state.unsavedCells !== previousState.unsavedCells && selectHasUnsavedCells(state);
}

export function editCells(store: SheetStore, cells: Cells): void {
  store.setState(({ unsavedCells }) => ({ unsavedCells: { ...unsavedCells, ...cells } }));
}

/** Returns the unsaved cells, which count as saved from now on. */
export function takeUnsavedCells(store: SheetStore): Cells {
  const { savedCells, unsavedCells } = store.getState();
  store.setState({ savedCells: { ...savedCells, ...unsavedCells }, unsavedCells: {} });
  return unsavedCells;
}
