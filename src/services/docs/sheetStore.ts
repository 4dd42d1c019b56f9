import { createStore, type StoreApi } from 'zustand';

import type { Cells } from '@/services/api/generated';
import { firstCell, getCellKey, type CellPosition } from '@/utils/docs/cells';

interface SheetState {
  /** The doc's cells, queued changes included. */
  savedCells: Cells;
  /** The cells that were changed since the last autosave. */
  unsavedCells: Cells;
  selection: CellPosition;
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
