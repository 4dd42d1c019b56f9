import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '@/utils/useRequiredContext';

interface OpenSheet {
  label: string;
  onClose: () => void;
}

interface SheetStack {
  /** By sheet id, in the order of opening. A sheet is removed when its exit animation starts. */
  openSheets: ReadonlyMap<string, OpenSheet>;
  upsertSheet: (id: string, sheet: OpenSheet) => void;
  removeSheet: (id: string) => void;
}

export function createSheetStack(): StoreApi<SheetStack> {
  return createStore<SheetStack>((set) => ({
    openSheets: new Map(),
    upsertSheet: (id, sheet) =>
      set(({ openSheets }) => ({ openSheets: new Map(openSheets).set(id, sheet) })),
    removeSheet: (id) =>
      set(({ openSheets }) => ({
        openSheets: new Map([...openSheets].filter(([sheetId]) => sheetId !== id)),
      })),
  }));
}

export const SheetStackContext = createContext<StoreApi<SheetStack> | null>(null);

export function useSheetStack(): StoreApi<SheetStack> {
  return useRequiredContext(SheetStackContext, 'SheetStackContext');
}

/** The id of the enclosing sheet. */
export const SheetIdContext = createContext<string | null>(null);

export function useIsInsideSheet(): boolean {
  return useContext(SheetIdContext) !== null;
}
