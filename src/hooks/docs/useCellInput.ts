import { useState } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/services/device/DeviceContext';
import { editCells, selectSelectedText, type SheetStore } from '@/services/docs/sheetStore';
import { formatCellName, getCellKey, type CellPosition } from '@/utils/docs/cells';
import { countSeparators, normalizeLineBreaks } from '@/utils/docs/tabSeparatedText';
import { countCodePoints } from '@/utils/text/codePoints';
import { LIMITS } from '@/utils/text/limits';
import type { TextRange } from '@/utils/text/TextRange';

import { usePasteCells } from './usePasteCells';

const lengthError = `That doesn’t fit. A cell holds up to ${LIMITS.maxSheetCellLength} characters.`;

interface CellInput {
  cellName: string;
  text: string;
  error: string | undefined;
  /** The end of a newly selected cell's text, until `releaseCaret` leaves the caret to the user. */
  caret: TextRange | undefined;
  releaseCaret: () => void;
  changeText: (newText: string) => void;
  selectNextRow: () => void;
}

/** Connects a text input to the selected cell. */
export function useCellInput(store: SheetStore): CellInput {
  const { clipboard, crashReporter } = useDevice();
  const pasteCells = usePasteCells(store);
  const selection = useStore(store, (state) => state.selection);
  const text = useStore(store, selectSelectedText);
  const [overlongCell, setOverlongCell] = useState<CellPosition>();
  const [releasedCell, setReleasedCell] = useState<CellPosition>();

  function selectNextRow(): void {
    const rowIndex = Math.min(selection.rowIndex + 1, LIMITS.maxSheetRowCount - 1);
    store.setState({ selection: { ...selection, rowIndex } });
  }

  /** The input mixes pasted text with the cell's own, and only the clipboard tells them apart. */
  async function pasteFromInput(newText: string): Promise<void> {
    const copiedText = text === '' ? newText : await clipboard.getText();
    const isFromClipboard =
      countSeparators(copiedText) > 0 &&
      normalizeLineBreaks(newText).includes(normalizeLineBreaks(copiedText));
    pasteCells(isFromClipboard ? copiedText : newText);
  }

  // React Native has no paste event. A change that adds a tab or a line break is a paste, unless
  // it adds only one line break, which is how some keyboards report the return key.
  function changeText(newText: string): void {
    setOverlongCell(undefined);
    setReleasedCell(selection);
    if (countSeparators(newText) > countSeparators(text)) {
      if (
        newText.length === text.length + 1 &&
        removeLineBreaks(newText) === removeLineBreaks(text)
      ) {
        selectNextRow();
      } else {
        pasteFromInput(newText).catch(crashReporter.recordError);
      }
    } else if (countCodePoints(newText) > LIMITS.maxSheetCellLength) {
      setOverlongCell(selection);
    } else {
      editCells(store, { [getCellKey(selection)]: newText });
    }
  }

  return {
    cellName: formatCellName(selection),
    text,
    error: overlongCell === selection ? lengthError : undefined,
    caret: releasedCell === selection ? undefined : { start: text.length, end: text.length },
    releaseCaret: () => setReleasedCell(selection),
    changeText,
    selectNextRow,
  };
}

function removeLineBreaks(text: string): string {
  return text.replaceAll('\n', '');
}
