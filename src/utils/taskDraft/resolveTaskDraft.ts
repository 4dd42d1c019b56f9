import { resolveTypedMentions } from '@/utils/mentions/resolveTypedMentions';
import { parseTaskDraft } from '@/utils/taskInput/parseTaskDraft';
import type { TextRange } from '@/utils/text/TextRange';

import type { ResolvedTask, TaskDraft, DraftContext } from './TaskDraft';

function getPhrase(text: string, range: TextRange | null): string | null {
  return range && text.slice(range.start, range.end);
}

/** Combines the typed text with the user's choices. */
export function resolveTaskDraft(draft: TaskDraft, context: DraftContext): ResolvedTask {
  const { now, timezone, creatorId, partnerId, participants } = context;
  const content = resolveTypedMentions(draft, participants);
  const chosenId = draft.assigneeId ?? partnerId;
  // Without `assigneeId`, the parser takes the first mention and removes it from the title.
  const assigneeId = content.mentions[0]?.userId === chosenId ? undefined : chosenId;
  const options = { now, timeZone: timezone, creatorId, assigneeId };

  const typed = parseTaskDraft(content, options);
  const phrase = getPhrase(draft.text, typed.deadlineRange);
  const isPhraseIgnored = phrase !== null && phrase === draft.ignoredPhrase;
  const task = isPhraseIgnored
    ? parseTaskDraft(content, { ...options, ignoreDeadline: true })
    : typed;

  return {
    ...task,
    deadlineUtc: task.deadlineUtc ?? draft.deadlineUtc,
    watcherIds: [...new Set([...draft.watcherIds, ...task.watcherIds])].filter(
      (userId) => userId !== task.assigneeId,
    ),
  };
}

/** Returns the deadline phrase that ends the title, whether or not it is ignored. */
export function findTypedPhrase(draft: TaskDraft, context: DraftContext): string | null {
  const { deadlineRange } = resolveTaskDraft({ ...draft, ignoredPhrase: null }, context);
  return getPhrase(draft.text, deadlineRange);
}
