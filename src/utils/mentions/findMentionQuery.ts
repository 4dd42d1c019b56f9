import { countCodePoints } from '@/utils/text/codePoints';
import { isWordCharacter } from '@/utils/text/isWordCharacter';
import { LIMITS } from '@/utils/text/limits';
import type { TextRange } from '@/utils/text/TextRange';

import type { MentionDraft } from './MentionDraft';

/** The range runs from the "@" to the cursor; `text` excludes the "@". */
export interface MentionQuery extends TextRange {
  text: string;
}

/** Whether `index` holds an "@" that is outside any mention, email address or URL. */
export function isMentionTrigger({ text, mentions }: MentionDraft, index: number): boolean {
  const previousCharacter = text.charAt(index - 1);
  return (
    text[index] === '@' &&
    !isWordCharacter(previousCharacter) &&
    !/[_+=/@-]/.test(previousCharacter) &&
    !mentions.some(({ start, end }) => start <= index && index < end)
  );
}

/** Returns the "@" query that ends at `cursor`. It may contain spaces, but no line break. */
export function findMentionQuery(draft: MentionDraft, cursor: number): MentionQuery | null {
  const prefix = draft.text.slice(0, cursor);
  const start = prefix.lastIndexOf('@');
  if (!isMentionTrigger(draft, start)) return null;

  const text = prefix.slice(start + 1);
  if (/^\s|\n/.test(text) || countCodePoints(text) > LIMITS.maxDisplayNameLength) return null;
  return { start, end: prefix.length, text };
}
