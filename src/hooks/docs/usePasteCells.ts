import { useEffect, useRef } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { editCells, selectCellText, type SheetStore } from '@/services/docs/sheetStore';
import { formatPasteSummary, getPastedCells } from '@/utils/docs/pastedCells';
import { parseTabSeparatedText } from '@/utils/docs/tabSeparatedText';

const overflowNoticeDurationMs = 15_000;

/** The returned function fills the grid from the selected cell, reports the result and offers Undo. */
export function usePasteCells(store: SheetStore): (text: string) => void {
  const { showSnackbar } = useSnackbar();
  const hideNoticeRef = useRef<() => void>(undefined);

  // Undo needs the editor, so its snackbar closes with it.
  useEffect(() => () => hideNoticeRef.current?.(), []);

  return (text) => {
    if (text === '') {
      showSnackbar({ message: 'Nothing to paste. Copy some cells first.' });
      return;
    }
    const state = store.getState();
    const pasted = getPastedCells(text, state.selection);
    const previousCells = Object.fromEntries(
      Object.keys(pasted.cells).map((key) => [key, selectCellText(state, key)]),
    );
    const hasOverflow = pasted.outsideCount + pasted.truncatedCount > 0;
    store.setState({
      paste: { origin: state.selection, rowCount: parseTabSeparatedText(text).length },
    });
    editCells(store, pasted.cells);
    hideNoticeRef.current = showSnackbar({
      message: formatPasteSummary(pasted),
      actions: [{ label: 'Undo', onPress: () => editCells(store, previousCells) }],
      ...(hasOverflow && { durationMs: overflowNoticeDurationMs }),
    });
  };
}
