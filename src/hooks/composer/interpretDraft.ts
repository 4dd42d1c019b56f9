import type { MessageQuote } from '@/services/api/generated';
import type { ConversationDraft } from '@/services/session/drafts';
import { convertDraftToBody } from '@/utils/mentions/messageBody';
import { resolveTypedMentions } from '@/utils/mentions/resolveTypedMentions';
import { resolveTaskDraft } from '@/utils/taskDraft/resolveTaskDraft';
import type { DraftContext, ResolvedTask } from '@/utils/taskDraft/TaskDraft';
import { validateTask } from '@/utils/taskDraft/validateTask';
import { countCodePoints } from '@/utils/text/codePoints';
import { formatCount, formatInteger } from '@/utils/text/formatCount';
import { LIMITS } from '@/utils/text/limits';
import type { TextRange } from '@/utils/text/TextRange';

type DraftPayload =
  | { kind: 'message'; body: string; replyTo?: MessageQuote }
  | { kind: 'edit'; body: string; original: MessageQuote }
  | { kind: 'task'; task: ResolvedTask };

interface DraftInterpretation {
  /** What Send would send. */
  payload: DraftPayload;
  /** The mentions and the deadline phrase in the input's text. */
  highlights: TextRange[];
  /** The limit that the draft exceeds, in the user's words. */
  error: string | undefined;
  canSend: boolean;
}

function interpretMessage(draft: ConversationDraft, context: DraftContext): DraftInterpretation {
  const { edit, replyTo } = draft;
  const otherParticipants = context.participants.filter(({ id }) => id !== context.creatorId);
  const content = resolveTypedMentions(edit ?? draft, otherParticipants);
  const body = convertDraftToBody(content);
  const excessLength = countCodePoints(body) - LIMITS.maxMessageLength;
  const error =
    excessLength > 0
      ? `${formatCount(excessLength, 'character')} too long. A message can have up to ${formatInteger(LIMITS.maxMessageLength)}.`
      : undefined;
  return {
    payload: edit
      ? { kind: 'edit', body, original: edit.original }
      : { kind: 'message', body, replyTo },
    highlights: content.mentions,
    error,
    canSend: body !== '' && !error,
  };
}

/** A missing assignee is no error here, because Send then opens the picker. */
function interpretTask(draft: ConversationDraft, context: DraftContext): DraftInterpretation {
  const { mentions } = resolveTypedMentions(draft, context.participants);
  const task = resolveTaskDraft({ ...draft, mentions }, context);
  const { errors } = validateTask(task, context);
  const error = errors.description ?? errors.deadlineUtc ?? errors.watcherIds;
  return {
    payload: { kind: 'task', task },
    highlights: task.deadlineRange ? [...mentions, task.deadlineRange] : mentions,
    error,
    canSend: task.title !== '' && !error,
  };
}

export function interpretDraft(
  draft: ConversationDraft,
  context: DraftContext,
): DraftInterpretation {
  return draft.isTaskMode && !draft.edit
    ? interpretTask(draft, context)
    : interpretMessage(draft, context);
}
