import type { Mention, MentionDraft } from '@/utils/mentions/MentionDraft';
import type { TextRange } from '@/utils/text/TextRange';

import { SUBJECT_PREFIX } from './findDeadlinePhrase';
import {
  findTitleLineEnd,
  parseMaskedTaskInput,
  type ParsedTaskInput,
  type TaskInputOptions,
} from './parseTaskInput';

/** Overwrites mentions, so that a name such as "@Joe Friday" is not read as a deadline. */
const MENTION_MASK = '\uFFFC';
const TRAILING_SEPARATOR = /^ *(?:[,;:]+|[–—-](?=\s|$))/;
const TRAILING_PUNCTUATION = /^ *(?:[,;:!?]+|[.–—-]+(?=\s|$))/;
const POSSESSIVE = /^['’]s\b/;
const MENTION_LIST_WORD = /^(?:\(?cc|and)?[\uFFFC.,;:!?&+()]*$/i;

export interface TaskDraftOptions extends TaskInputOptions {
  creatorId: string;
  /**
   * The chat partner in a direct chat, or the user chosen in the picker. When it is set, no mention
   * names the assignee and none is removed from the title.
   */
  assigneeId?: string | null;
}

export interface ParsedTaskDraft extends ParsedTaskInput {
  assigneeId: string | null;
  /** The other mentioned users, without the assignee and the creator. */
  watcherIds: string[];
}

/** Converts a task-mode draft to a task. `deadlineRange` refers to `draft.text`. */
export function parseTaskDraft(draft: MentionDraft, options: TaskDraftOptions): ParsedTaskDraft {
  const { text, mentions } = draft;
  const assigneeMention = options.assigneeId ? undefined : mentions[0];
  const assigneeId = options.assigneeId ?? assigneeMention?.userId ?? null;
  const watcherIds = [...new Set(mentions.map(({ userId }) => userId))].filter(
    (userId) => userId !== assigneeId && userId !== options.creatorId,
  );

  const removedRanges = assigneeMention ? getRemovedRanges(text, assigneeMention) : [];
  // Spaces would turn "for @Lena tomorrow" into "for tomorrow", which is not a deadline.
  const blankRanges = removedRanges.filter(
    ({ start }) => !SUBJECT_PREFIX.test(text.slice(0, start)),
  );
  const maskedText = maskTrailingMentions(
    maskRanges(maskRanges(text, mentions, MENTION_MASK), blankRanges, ' '),
  );
  const input = parseMaskedTaskInput({ text, maskedText, removedRanges }, options);
  return { ...input, assigneeId, watcherIds };
}

/** A possessive ("@Lena's notes") is part of the sentence, so it stays in the title. */
export function getRemovedRanges(text: string, { start, end }: Mention): TextRange[] {
  const prefix = text.slice(0, start);
  const suffix = text.slice(end);
  if (POSSESSIVE.test(suffix)) return [];
  if (prefix.endsWith('(') && suffix.startsWith(')')) return [{ start: start - 1, end: end + 1 }];
  const separator = prefix.trim() === '' ? TRAILING_PUNCTUATION : TRAILING_SEPARATOR;
  return [{ start, end: end + (separator.exec(suffix)?.[0].length ?? 0) }];
}

function maskRanges(text: string, ranges: TextRange[], mask: string): string {
  return ranges.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + mask.repeat(end - start) + result.slice(end),
    text,
  );
}

/** Overwrites "cc @Tom and @Yuki" at the end of the title with spaces, so a deadline may precede it. */
function maskTrailingMentions(maskedText: string): string {
  const end = findTitleLineEnd(maskedText);
  const words = maskedText.slice(0, end).split(/\s/);
  const lastWordIndex = words.findLastIndex((word) => !MENTION_LIST_WORD.test(word));
  const start = words.slice(0, lastWordIndex + 1).join(' ').length;
  const hasTrailingMention = start > 0 && maskedText.slice(start, end).includes(MENTION_MASK);
  return hasTrailingMention ? maskRanges(maskedText, [{ start, end }], ' ') : maskedText;
}
