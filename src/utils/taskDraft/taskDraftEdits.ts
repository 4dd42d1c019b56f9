import { applyTextEdit } from '@/utils/mentions/applyTextEdit';
import { resolveTypedMentions } from '@/utils/mentions/resolveTypedMentions';
import { getRemovedRanges } from '@/utils/taskInput/parseTaskDraft';

import { findTypedPhrase, resolveTaskDraft } from './resolveTaskDraft';
import type { TaskChoices, TaskDraft, DraftContext } from './TaskDraft';

/** A dismissed phrase counts again once it is deleted and typed anew. */
export function getIgnoredPhraseAfterEdit(
  { ignoredPhrase }: TaskChoices,
  text: string,
): string | null {
  return ignoredPhrase !== null && text.includes(ignoredPhrase) ? ignoredPhrase : null;
}

/** Returns a typed deadline to the title, or else removes the picked one. */
export function dismissDeadline(draft: TaskDraft, context: DraftContext): TaskDraft {
  return resolveTaskDraft(draft, context).deadlineRange
    ? { ...draft, ignoredPhrase: findTypedPhrase(draft, context) }
    : { ...draft, deadlineUtc: null };
}

/** A picked deadline replaces a typed one, whose phrase would contradict it. */
export function pickDeadline(
  draft: TaskDraft,
  deadlineUtc: string,
  context: DraftContext,
): TaskDraft {
  const range = resolveTaskDraft(draft, context).deadlineRange;
  const text = range
    ? draft.text.slice(0, range.start).trimEnd() + draft.text.slice(range.end)
    : draft.text;
  const editedDraft = { ...draft, ...applyTextEdit(draft, text), deadlineUtc };
  return { ...editedDraft, ignoredPhrase: findTypedPhrase(editedDraft, context) };
}

/**
 * A picked assignee replaces one whose mention opens the text. A mention elsewhere is part of the
 * sentence, so it stays and names a watcher.
 */
export function pickAssignee(
  draft: TaskDraft,
  assigneeId: string,
  context: DraftContext,
): TaskDraft {
  const previousId = resolveTaskDraft(draft, context).assigneeId;
  const [mention] = resolveTypedMentions(draft, context.participants).mentions;
  const isReplaced =
    mention?.start === 0 && mention.userId === previousId && previousId !== assigneeId;
  const [range] = isReplaced ? getRemovedRanges(draft.text, mention) : [];
  const text = range ? draft.text.slice(range.end).trimStart() : draft.text;
  return { ...draft, ...applyTextEdit(draft, text), assigneeId };
}
