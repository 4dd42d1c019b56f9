import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DocEditor } from '@/hooks/docs/useDocEditor';
import { useEditorName } from '@/hooks/docs/useEditorName';
import { usePasteCells } from '@/hooks/docs/usePasteCells';
import { useCopyText } from '@/hooks/useCopyText';
import { useDevice } from '@/services/device/DeviceContext';
import { selectHasUnsavedCells, type SheetStore } from '@/services/docs/sheetStore';
import { formatCellName, getUsedRows } from '@/utils/docs/cells';
import { isBlankContent } from '@/utils/docs/docUpdates';
import { formatTabSeparatedText } from '@/utils/docs/tabSeparatedText';

import { DocHeader } from '../DocHeader';

interface SheetEditorHeaderProps {
  editor: DocEditor;
  store: SheetStore;
}

export function SheetEditorHeader({ editor, store }: SheetEditorHeaderProps): ReactElement {
  const { clipboard } = useDevice();
  const copyText = useCopyText();
  const pasteCells = usePasteCells(store);
  const editorName = useEditorName()(editor.doc);
  const hasUnsavedCells = useStore(store, selectHasUnsavedCells);
  const cellName = useStore(store, ({ selection }) => formatCellName(selection));

  function copyAllCells(): Promise<void> {
    const { savedCells, unsavedCells } = store.getState();
    return copyText(formatTabSeparatedText(getUsedRows({ ...savedCells, ...unsavedCells })));
  }

  return (
    <DocHeader
      editor={editor}
      savedStatus={`Saved · edited by ${editorName}`}
      unsavedStatus={hasUnsavedCells ? 'Saving…' : undefined}
      menuItems={[
        !editor.isReadOnly && {
          label: `Paste cells at ${cellName}`,
          icon: ClipboardPaste,
          onPress: async () => pasteCells(await clipboard.getText()),
        },
        !isBlankContent(editor.doc.content) && {
          label: 'Copy all cells',
          icon: Copy,
          onPress: copyAllCells,
        },
      ]}
    />
  );
}
