import { useRef } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { useCreateTask } from '@/hooks/tasks/useCreateTask';
import type { MessageQuote } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import {
  deleteConversationDraft,
  selectConversationDraft,
  updateConversationDraft,
  type ConversationDraft,
} from '@/services/session/drafts';
import type { DraftContext, ResolvedTask } from '@/utils/taskDraft/TaskDraft';
import { getRequestFields } from '@/utils/taskDraft/taskRequests';

import { interpretDraft } from './interpretDraft';

const doubleTapMs = 500;

interface SendCallbacks {
  /** A message or a task card was added to the end of the conversation. */
  onSend: () => void;
  onAssigneeMissing: () => void;
}

/**
 * The returned function reads the stored draft, not the rendered one, and clears it at once. A
 * second call before the next render therefore finds nothing to send.
 */
export function useSendDraft(
  conversationId: string,
  context: DraftContext,
  { onSend, onAssigneeMissing }: SendCallbacks,
): () => void {
  const { drafts, outbox } = useUserServices();
  const { clock, createUuid, playHaptic } = useDevice();
  const createTask = useCreateTask();
  // Saving an edit restores the draft, which the second tap of a double tap must not send.
  const restoredDraftRef = useRef<{ draft: ConversationDraft; sendableAt: number }>(null);

  function getDraft(): ConversationDraft {
    return selectConversationDraft(drafts.getState(), conversationId);
  }

  function sendMessage(body: string, replyTo: MessageQuote | undefined): void {
    const messageId = createUuid();
    outbox.enqueueCommand({ type: 'sendMessage', conversationId, messageId, body, replyTo });
    deleteConversationDraft(drafts, conversationId);
    playHaptic();
    onSend();
  }

  function saveEdit(body: string, original: MessageQuote): void {
    if (body !== original.body) {
      outbox.enqueueCommand({ type: 'editMessage', conversationId, messageId: original.id, body });
    }
    updateConversationDraft(drafts, conversationId, { edit: undefined });
    restoredDraftRef.current = { draft: getDraft(), sendableAt: clock.getNow() + doubleTapMs };
    playHaptic();
  }

  function sendTask({ assigneeId, ...task }: ResolvedTask): void {
    if (assigneeId === null) {
      onAssigneeMissing();
      return;
    }
    const fields = getRequestFields({ ...task, assigneeId }, context.timezone);
    createTask({ ...fields, sourceConversationId: conversationId });
    deleteConversationDraft(drafts, conversationId);
    onSend();
  }

  return () => {
    const draft = getDraft();
    const { payload, canSend } = interpretDraft(draft, context);
    const restored = restoredDraftRef.current;
    const isDoubleTap = draft === restored?.draft && clock.getNow() < restored.sendableAt;
    if (!canSend || isDoubleTap) {
      return;
    }
    switch (payload.kind) {
      case 'message':
        return sendMessage(payload.body, payload.replyTo);
      case 'edit':
        return saveEdit(payload.body, payload.original);
      case 'task':
        return sendTask(payload.task);
    }
  };
}
