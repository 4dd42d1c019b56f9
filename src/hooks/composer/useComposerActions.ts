import { useMemo } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Message } from '@/services/api/generated';
import { createQuote } from '@/services/cache/messageHistory';
import { updateConversationDraft } from '@/services/session/drafts';
import { convertBodyToDraft } from '@/utils/mentions/messageBody';

interface ComposerActions {
  startReply: (message: Message) => void;
  startEdit: (message: Message) => void;
}

/** Controls a conversation's composer without subscribing to its draft. */
export function useComposerActions(conversationId: string): ComposerActions {
  const { drafts } = useUserServices();
  const { getDisplayName } = useMembers();
  return useMemo(
    () => ({
      startReply: (message) =>
        updateConversationDraft(drafts, conversationId, {
          replyTo: createQuote(message),
          edit: undefined,
          isTaskMode: false,
        }),
      startEdit: (message) =>
        updateConversationDraft(drafts, conversationId, {
          edit: {
            ...convertBodyToDraft(message.body ?? '', getDisplayName),
            original: createQuote(message),
          },
        }),
    }),
    [drafts, conversationId, getDisplayName],
  );
}
