import { splitAtCodePoint } from '@/utils/text/codePoints';
import { isWordCharacter } from '@/utils/text/isWordCharacter';
import { LIMITS } from '@/utils/text/limits';
import { splitSearchTerms } from '@/utils/text/search';

import { isMentionTrigger } from './findMentionQuery';
import type { Mention, MentionCandidate, MentionDraft } from './MentionDraft';

/** Maps the normalized leading words of each name ("lena", "lena fischer") to user ids. */
type NameIndex = Map<string, Set<string>>;

/**
 * Turns "@Lena" or "@lena fischer", typed without picking a suggestion, into a mention. The longest
 * matching name decides, and it stays plain text unless exactly one participant has it. The text
 * does not change, so ranges into it stay valid.
 */
export function resolveTypedMentions(
  draft: MentionDraft,
  participants: readonly MentionCandidate[],
): MentionDraft {
  const triggerIndexes = Array.from(draft.text.matchAll(/@(?=\S)/g), ({ index }) => index).filter(
    (index) => isMentionTrigger(draft, index),
  );
  if (triggerIndexes.length === 0) return draft;

  const nameIndex = buildNameIndex(participants);
  const typedMentions: Mention[] = [];
  for (const start of triggerIndexes) {
    const match = matchName(draft.text.slice(start + 1), nameIndex);
    if (match) typedMentions.push({ userId: match.userId, start, end: start + 1 + match.length });
  }
  const mentions = [...draft.mentions, ...typedMentions];
  return { text: draft.text, mentions: mentions.sort((left, right) => left.start - right.start) };
}

function buildNameIndex(participants: readonly MentionCandidate[]): NameIndex {
  const nameIndex: NameIndex = new Map();
  for (const { id, displayName } of participants) {
    const words = splitSearchTerms(displayName);
    for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
      const key = words.slice(0, wordCount).join(' ');
      nameIndex.set(key, (nameIndex.get(key) ?? new Set<string>()).add(id));
    }
  }
  return nameIndex;
}

function matchName(text: string, nameIndex: NameIndex): { userId: string; length: number } | null {
  const [head] = splitAtCodePoint(text, LIMITS.maxDisplayNameLength);
  const [line = ''] = head.split(/[\n@]/, 1);
  for (let length = line.length; length > 0; length -= 1) {
    if (!isNameBoundary(text, length)) continue;
    const userIds = nameIndex.get(splitSearchTerms(text.slice(0, length)).join(' ')) ?? [];
    const [userId, ...otherUserIds] = userIds;
    if (userId !== undefined) return otherUserIds.length === 0 ? { userId, length } : null;
  }
  return null;
}

/** A name cannot end inside a word or a compound such as "jean-luc", "lena.dev" or "lena/repo". */
function isNameBoundary(text: string, index: number): boolean {
  if (/\s/.test(text.charAt(index - 1)) || isWordCharacter(text.charAt(index))) return false;
  return !(/[._/@-]/.test(text.charAt(index)) && isWordCharacter(text.charAt(index + 1)));
}
