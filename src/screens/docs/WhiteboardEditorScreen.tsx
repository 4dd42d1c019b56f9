import type { ReactElement } from 'react';

import { DocUnavailableState } from '@/components/docs/DocUnavailableState';
import { WhiteboardCanvas } from '@/components/docs/whiteboard/WhiteboardCanvas';
import { WhiteboardHeader } from '@/components/docs/whiteboard/WhiteboardHeader';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { useDocEditor } from '@/hooks/docs/useDocEditor';
import { useStrokeHistory } from '@/hooks/docs/useStrokeHistory';
import type { ScreenProps } from '@/navigation/routes';

export function WhiteboardEditorScreen({ route }: ScreenProps<'WhiteboardEditor'>): ReactElement {
  const { editor, request } = useDocEditor(route.params);
  const history = useStrokeHistory(editor?.doc.content.strokes);
  // Unsaved strokes stay on screen when the doc is gone. Their refused save can be sent as a new doc.
  if (!editor || (request.isDenied && !history.hasChanges)) {
    return <DocUnavailableState kind="whiteboard" request={request} />;
  }
  return (
    <Screen background="surface" header={<WhiteboardHeader editor={editor} history={history} />}>
      <ConnectionBanner />
      <WhiteboardCanvas history={history} isReadOnly={editor.isReadOnly} />
    </Screen>
  );
}
