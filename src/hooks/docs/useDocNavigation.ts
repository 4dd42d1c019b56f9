import { docKinds } from '@/components/docs/docKinds';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useStackNavigation } from '@/navigation/routes';
import type { DocKind } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { newWhiteboardId } from '@/services/docs/WhiteboardDrafts';
import type { DisplayedDoc } from '@/services/outbox/pending/pendingDocs';
import type { DocMessage } from '@/utils/docs/docMessages';
import { toTimestamp } from '@/utils/time/wallClock';

interface DocNavigation {
  openDoc: (message: DocMessage) => void;
  /** Opens the editor of a new doc. Nothing is posted until it has content. */
  openNewDoc: (conversationId: string, kind: DocKind) => void;
}

export function useDocNavigation(): DocNavigation {
  const navigation = useStackNavigation();
  const { userId, whiteboardDrafts } = useUserServices();
  const { clock, createUuid } = useDevice();
  return {
    openDoc: ({ conversationId, kind, doc }) =>
      navigation.navigate(docKinds[kind].routeName, { conversationId, docId: doc.id }),
    openNewDoc: (conversationId, kind) => {
      const createdAt = toTimestamp(clock.getNow());
      const storedTitle =
        kind === 'whiteboard'
          ? whiteboardDrafts.findDraft({ conversationId, id: newWhiteboardId })?.title
          : undefined;
      const draft: DisplayedDoc = {
        id: createUuid(),
        conversationId,
        messageId: createUuid(),
        kind,
        title: storedTitle ?? docKinds[kind].defaultTitle,
        content: {},
        updatedBy: userId,
        editedAt: createdAt,
        updatedAt: createdAt,
        saveState: 'draft',
      };
      navigation.navigate(docKinds[kind].routeName, { conversationId, docId: draft.id, draft });
    },
  };
}
