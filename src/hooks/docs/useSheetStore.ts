import { useEffect, useEffectEvent, useState } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { createTimer } from '@/services/device/createTimer';
import { useDevice } from '@/services/device/DeviceContext';
import {
  createSheetStore,
  isCellEdit,
  takeUnsavedCells,
  type SheetStore,
} from '@/services/docs/sheetStore';
import { splitCells } from '@/utils/docs/docUpdates';

import type { DocEditor } from './useDocEditor';

const autosaveDelayMs = 800;

/**
 * Returns a store that follows the doc. Changed cells are saved after a pause in typing, when the
 * app leaves the foreground, when the session ends and when the editor closes.
 */
export function useSheetStore({ doc, saveDoc }: DocEditor): SheetStore {
  const { clock, lifecycle } = useDevice();
  const { beforeStorageClose } = useUserServices();
  const savedCells = doc.content.cells;
  const [store] = useState(() => createSheetStore(savedCells));
  const saveChanges = useEffectEvent(() =>
    splitCells(takeUnsavedCells(store)).forEach((cells) => saveDoc({ content: { cells } })),
  );

  useEffect(() => store.setState({ savedCells: savedCells ?? {} }), [store, savedCells]);

  useEffect(() => beforeStorageClose.subscribe(() => saveChanges()), [beforeStorageClose]);

  useEffect(() => {
    const timer = createTimer(clock);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (isCellEdit(state, previousState)) {
        timer.start(() => saveChanges(), autosaveDelayMs);
      }
    });
    const unsubscribeFromLifecycle = lifecycle.subscribe(() => saveChanges());
    return () => {
      unsubscribeFromStore();
      unsubscribeFromLifecycle();
      timer.cancel();
      saveChanges();
    };
  }, [store, clock, lifecycle]);

  return store;
}
