import type { ReactElement } from 'react';

import { DocUnavailableState } from '@/components/docs/DocUnavailableState';
import { WhiteboardCanvas } from '@/components/docs/whiteboard/WhiteboardCanvas';
import { WhiteboardHeader } from '@/components/docs/whiteboard/WhiteboardHeader';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import type { RequestState } from '@/hooks/cache/requestState';
import { useDocEditor, type DocEditor } from '@/hooks/docs/useDocEditor';
import { useStoredStrokeHistory } from '@/hooks/docs/useStoredStrokeHistory';
import type { ScreenProps } from '@/navigation/routes';

export function WhiteboardEditorScreen({ route }: ScreenProps<'WhiteboardEditor'>): ReactElement {
  const { editor, request } = useDocEditor(route.params);
  return editor ? (
    <WhiteboardEditor editor={editor} request={request} isNew={route.params.draft !== undefined} />
  ) : (
    <DocUnavailableState kind="whiteboard" request={request} />
  );
}

interface WhiteboardEditorProps {
  editor: DocEditor;
  request: RequestState;
  isNew: boolean;
}

function WhiteboardEditor({ editor, request, isNew }: WhiteboardEditorProps): ReactElement {
  const history = useStoredStrokeHistory(editor.doc, isNew);
  // Unsaved strokes stay on screen when the doc is gone. Their refused save can be sent as a new doc.
  if (request.isDenied && !history.hasChanges) {
    return <DocUnavailableState kind="whiteboard" request={request} />;
  }
  return (
    <Screen background="surface" header={<WhiteboardHeader editor={editor} history={history} />}>
      <ConnectionBanner />
      <WhiteboardCanvas history={history} isReadOnly={editor.isReadOnly} />
    </Screen>
  );
}
