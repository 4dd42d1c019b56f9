import { useEffect, useMemo } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { Doc } from '@/services/api/generated';
import { newWhiteboardId } from '@/services/docs/WhiteboardDrafts';

import { useStrokeHistory, type StrokeHistory } from './useStrokeHistory';

export interface StoredStrokeHistory extends StrokeHistory {
  /** Call it when the user has saved or discarded the changes. */
  deleteDraft: () => void;
}

/** Starts from the stored unsaved changes of `doc`, and stores each further one. */
export function useStoredStrokeHistory(doc: Doc, isNew: boolean): StoredStrokeHistory {
  const { whiteboardDrafts } = useUserServices();
  const { conversationId } = doc;
  const id = isNew ? newWhiteboardId : doc.messageId;
  const title = isNew ? doc.title : undefined;
  const target = useMemo(() => ({ conversationId, id }), [conversationId, id]);
  const history = useStrokeHistory(doc.content.strokes, whiteboardDrafts.findDraft(target));
  const { baseStrokes, strokes, hasChanges } = history;

  useEffect(() => {
    if (hasChanges) {
      whiteboardDrafts.storeDraft({ target, title, baseStrokes, strokes });
    } else {
      whiteboardDrafts.deleteDraft(target);
    }
  }, [whiteboardDrafts, target, title, baseStrokes, strokes, hasChanges]);

  return { ...history, deleteDraft: () => whiteboardDrafts.deleteDraft(target) };
}
