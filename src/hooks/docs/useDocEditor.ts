import { useState } from 'react';

import type { RequestState } from '@/hooks/cache/requestState';
import { useConversation, useConversationRequest } from '@/hooks/chats/useConversation';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { DocRouteParams } from '@/navigation/routes';
import type { DocUpdate } from '@/services/api/generated';
import { enqueueDocUpdate } from '@/services/docs/enqueueDocUpdate';
import type { DisplayedDoc } from '@/services/outbox/pending/pendingDocs';
import { isReadOnly } from '@/utils/chats/conversationRules';
import { applyDocUpdate, isBlankContent } from '@/utils/docs/docUpdates';

import { useDoc, useDocRequest } from './useDoc';

export interface DocEditor {
  doc: DisplayedDoc;
  isReadOnly: boolean;
  saveDoc: (update: DocUpdate) => void;
}

/** `editor` is absent until the doc has loaded. It outlives the cached doc, and so do unsaved edits. */
export function useDocEditor({ conversationId, docId, draft }: DocRouteParams): {
  editor: DocEditor | undefined;
  request: RequestState;
} {
  const services = useUserServices();
  const conversation = useConversation(conversationId);
  const storedDoc = useDoc(docId);
  const [doc, setDoc] = useState(storedDoc ?? draft);
  if (storedDoc && storedDoc !== doc) {
    setDoc(storedDoc);
  }
  const request = useDocRequest(docId, !storedDoc && doc?.saveState !== 'draft');
  useConversationRequest(conversationId);

  return {
    editor: doc && {
      doc,
      isReadOnly: conversation !== undefined && isReadOnly(conversation),
      saveDoc: (update) => {
        if (doc.saveState === 'draft' && isBlankContent(update.content)) {
          setDoc(applyDocUpdate(doc, update));
        } else {
          enqueueDocUpdate(services, doc, update);
        }
      },
    },
    request: { ...request, isDenied: request.isDenied && !storedDoc },
  };
}
