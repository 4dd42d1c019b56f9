import type { TextRange } from '@/utils/text/TextRange';

import { shiftMention } from './applyTextEdit';
import type { MentionCandidate, MentionDraft } from './MentionDraft';

/** Replaces `range` with "@Display Name" and one space; `cursor` is the offset after the space. */
export function insertMention(
  draft: MentionDraft,
  range: TextRange,
  user: MentionCandidate,
): { draft: MentionDraft; cursor: number } {
  const label = `@${user.displayName}`;
  const suffix = draft.text.slice(range.end).replace(/^ /, '');
  const text = `${draft.text.slice(0, range.start)}${label} ${suffix}`;
  const mention = { userId: user.id, start: range.start, end: range.start + label.length };
  const precedingMentions = draft.mentions.filter(({ end }) => end <= range.start);
  const followingMentions = draft.mentions
    .filter(({ start }) => start >= range.end)
    .map((other) => shiftMention(other, text.length - draft.text.length));
  return {
    draft: { text, mentions: [...precedingMentions, mention, ...followingMentions] },
    cursor: mention.end + 1,
  };
}
