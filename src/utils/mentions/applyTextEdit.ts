import { isWordCharacter } from '@/utils/text/isWordCharacter';

import type { Mention, MentionDraft } from './MentionDraft';

/**
 * Returns the draft after its text changed to `text`. Mentions after the edit shift, and an edited
 * mention becomes plain text.
 */
export function applyTextEdit(draft: MentionDraft, text: string): MentionDraft {
  if (text === draft.text) return draft;
  if (draft.mentions.length === 0) return { text, mentions: draft.mentions };

  // The prefix and the suffix may overlap: "@" typed before "@Lena" belongs to both.
  const prefixEnd = getCommonPrefixLength(draft.text, text);
  const suffixStart = draft.text.length - getCommonSuffixLength(draft.text, text);
  const offset = text.length - draft.text.length;

  const mentions: Mention[] = [];
  for (const mention of draft.mentions) {
    const isNameExtended = mention.end === prefixEnd && isWordCharacter(text.charAt(prefixEnd));
    const previousEnd = mentions.at(-1)?.end ?? 0;
    if (mention.end <= prefixEnd && !isNameExtended) {
      mentions.push(mention);
    } else if (mention.start >= suffixStart && mention.start + offset >= previousEnd) {
      mentions.push(shiftMention(mention, offset));
    } else if (mention.start >= prefixEnd) {
      // Dictation and proofreading can change text on both sides of a mention in one edit.
      const label = draft.text.slice(mention.start, mention.end);
      const start = text.indexOf(label, Math.max(prefixEnd, previousEnd));
      const isInEditedRange = start !== -1 && start < suffixStart + offset;
      if (isInEditedRange && !isWordCharacter(text.charAt(start + label.length))) {
        mentions.push(shiftMention(mention, start - mention.start));
      }
    }
  }
  return { text, mentions };
}

export function shiftMention(mention: Mention, offset: number): Mention {
  return { ...mention, start: mention.start + offset, end: mention.end + offset };
}

function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) length += 1;
  return length;
}

function getCommonSuffixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left.at(-1 - length) === right.at(-1 - length)) length += 1;
  return length;
}
