import History from 'lucide-react-native/icons/history';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { maxFontScale } from '@/design/textStyles';
import type { DocEditor } from '@/hooks/docs/useDocEditor';
import { useEditorName } from '@/hooks/docs/useEditorName';
import type { StoredStrokeHistory } from '@/hooks/docs/useStoredStrokeHistory';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { Stroke } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { areStrokesEqual, fitsOnWhiteboard, mergeStrokes } from '@/utils/docs/strokeRules';
import { formatChatListTime } from '@/utils/time/formatChatListTime';

import { DocHeader } from '../DocHeader';
import { useStyles } from './WhiteboardHeader.styles';

interface WhiteboardHeaderProps {
  editor: DocEditor;
  history: StoredStrokeHistory;
}

/** The header with Save, and the questions before leaving and before replacing a newer version. */
export function WhiteboardHeader({ editor, history }: WhiteboardHeaderProps): ReactElement {
  const { doc, isReadOnly, saveDoc } = editor;
  const { strokes, baseStrokes, hasChanges } = history;
  const savedStrokes = doc.content.strokes;
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const editorName = useEditorName()(doc);
  const timeLabel = formatChatListTime(doc.editedAt, useTimeContext());
  const { isLeavePending, cancelLeave, leaveScreen } = useLeaveGuard(hasChanges);
  const [conflict, setConflict] = useState<{ error?: string }>();
  const isOutdated = useMemo(
    () => !areStrokesEqual(baseStrokes, savedStrokes ?? []),
    [baseStrokes, savedStrokes],
  );
  const changesStatus = isOutdated ? `Newer version by ${editorName}` : 'Unsaved changes';

  function closeEditor(): void {
    history.deleteDraft();
    leaveScreen();
  }

  function saveAndLeave(newStrokes: Stroke[]): void {
    saveDoc({ content: { strokes: newStrokes }, baseEditedAt: doc.editedAt });
    playHaptic();
    closeEditor();
  }

  function requestSave(): void {
    if (isOutdated) {
      setConflict({});
    } else {
      saveAndLeave(strokes);
    }
  }

  function saveMergedStrokes(): void {
    const mergedStrokes = mergeStrokes(baseStrokes, strokes, savedStrokes ?? []);
    if (fitsOnWhiteboard(mergedStrokes)) {
      saveAndLeave(mergedStrokes);
    } else {
      setConflict({ error: 'Together they don’t fit on one whiteboard.' });
    }
  }

  function resumeDrawing(): void {
    setConflict(undefined);
    cancelLeave();
  }

  return (
    <>
      <DocHeader
        editor={editor}
        savedStatus={`Edited by ${editorName} · ${timeLabel}`}
        unsavedStatus={hasChanges ? changesStatus : undefined}
        menuItems={[
          !isReadOnly &&
            strokes.length > 0 && {
              label: 'Clear the board',
              icon: Trash,
              isDestructive: true,
              onPress: () => history.commitStrokes([]),
            },
        ]}
        trailing={
          !isReadOnly && (
            <Button
              label="Save"
              maxFontSizeMultiplier={maxFontScale.compact}
              isDisabled={!hasChanges}
              onPress={requestSave}
              style={styles.save}
            />
          )
        }
      />
      <ConfirmationSheet
        isOpen={isLeavePending && !conflict}
        onClose={resumeDrawing}
        icon={Save}
        title="Save your changes?"
        description={`Your changes to “${doc.title}” aren’t saved yet.`}
        confirmLabel="Save changes"
        cancelLabel="Keep drawing"
        onConfirm={requestSave}
      >
        <Button label="Discard changes" variant="dangerTonal" size="large" onPress={closeEditor} />
      </ConfirmationSheet>
      <ConfirmationSheet
        isOpen={conflict !== undefined}
        onClose={resumeDrawing}
        icon={History}
        title="There’s a newer version"
        description={`It was saved by ${editorName} while you were drawing. Replacing it removes those changes.`}
        error={conflict?.error}
        confirmLabel="Combine both"
        cancelLabel="Keep drawing"
        onConfirm={saveMergedStrokes}
      >
        <Button
          label="Replace with mine"
          variant="tonal"
          size="large"
          onPress={() => saveAndLeave(strokes)}
        />
      </ConfirmationSheet>
    </>
  );
}
