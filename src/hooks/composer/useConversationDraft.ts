import { useStore } from 'zustand';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { MessageQuote } from '@/services/api/generated';
import {
  selectConversationDraft,
  updateConversationDraft,
  type ConversationDraft,
} from '@/services/session/drafts';
import type { MentionDraft } from '@/utils/mentions/MentionDraft';
import { getIgnoredPhraseAfterEdit } from '@/utils/taskDraft/taskDraftEdits';

export type ComposerMode = 'message' | 'reply' | 'task' | 'edit';

const exitChanges: Record<ComposerMode, Partial<ConversationDraft>> = {
  message: {},
  reply: { replyTo: undefined },
  task: { isTaskMode: false },
  edit: { edit: undefined },
};

interface DraftControls {
  draft: ConversationDraft;
  mode: ComposerMode;
  /** The message that is being edited or replied to. */
  quote: MessageQuote | undefined;
  /** What the input shows: the edited message, or else the draft. */
  content: MentionDraft;
  setContent: (content: MentionDraft) => void;
  updateDraft: (changes: Partial<ConversationDraft>) => void;
  exitMode: () => void;
}

function getComposerMode({ edit, isTaskMode, replyTo }: ConversationDraft): ComposerMode {
  if (edit) {
    return 'edit';
  }
  if (isTaskMode) {
    return 'task';
  }
  return replyTo ? 'reply' : 'message';
}

export function useConversationDraft(conversationId: string): DraftControls {
  const { drafts, typing } = useUserServices();
  const draft = useStore(drafts, (state) => selectConversationDraft(state, conversationId));
  const mode = getComposerMode(draft);

  function updateDraft(changes: Partial<ConversationDraft>): void {
    updateConversationDraft(drafts, conversationId, changes);
  }

  function setContent({ text, mentions }: MentionDraft): void {
    if (draft.edit) {
      updateDraft({ edit: { ...draft.edit, text, mentions } });
      return;
    }
    updateDraft({ text, mentions, ignoredPhrase: getIgnoredPhraseAfterEdit(draft, text) });
    if (text.trim() !== '') {
      typing.reportTyping(conversationId);
    }
  }

  return {
    draft,
    mode,
    quote: mode === 'reply' ? draft.replyTo : draft.edit?.original,
    content: draft.edit ?? draft,
    setContent,
    updateDraft,
    exitMode: () => updateDraft(exitChanges[mode]),
  };
}
