import type { ReactElement } from 'react';

import { DocUnavailableState } from '@/components/docs/DocUnavailableState';
import { SheetEditor } from '@/components/docs/sheet/SheetEditor';
import { useDocEditor } from '@/hooks/docs/useDocEditor';
import type { ScreenProps } from '@/navigation/routes';

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>): ReactElement {
  const { editor, request } = useDocEditor(route.params);
  return editor && !request.isDenied ? (
    <SheetEditor editor={editor} />
  ) : (
    <DocUnavailableState kind="sheet" request={request} />
  );
}
