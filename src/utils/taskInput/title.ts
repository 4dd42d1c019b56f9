import { splitAtCodePoint } from '@/utils/text/codePoints';
import { LIMITS } from '@/utils/text/limits';
import type { TextRange } from '@/utils/text/TextRange';

import { trimEndMatching } from './trimEndMatching';

const SEPARATOR = /[\s,;:–—-]/;
const LEADING_PUNCTUATION = /^[.,;:!?…)]+(?:\s|$)/;
/** A longer word, or text in a script without spaces, is split at the limit itself. */
const MAX_WRAPPED_WORD_LENGTH = 30;

/** Removes `ranges` from `line`, with the separators and parentheses that they leave behind. */
export function removeRanges(line: string, ranges: TextRange[]): string {
  const sortedRanges = [...ranges].sort((left, right) => left.start - right.start);
  let result = line.slice(0, sortedRanges[0]?.start);
  let end = 0;
  sortedRanges.forEach((range, index) => {
    end = Math.max(end, range.end);
    result = joinFragments(result.trim(), line.slice(end, sortedRanges[index + 1]?.start).trim());
  });
  return result.replace(/\s+/g, ' ').trim();
}

function joinFragments(left: string, right: string): string {
  if (left.endsWith('(') && right.startsWith(')')) {
    return joinFragments(left.slice(0, -1).trim(), right.slice(1).trim());
  }
  if (left === '') return right.replace(LEADING_PUNCTUATION, '');
  if (right === '' || LEADING_PUNCTUATION.test(right)) {
    return trimEndMatching(left, SEPARATOR) + right;
  }
  return `${left} ${right}`;
}

/** Splits `line` at the title limit. A word that crosses the limit moves whole to `overflow`. */
export function splitTitle(line: string): { title: string; overflow: string } {
  const [head, tail] = splitAtCodePoint(line, LIMITS.maxTaskTitleLength);
  if (tail === '') return { title: head, overflow: '' };

  const spaceIndex = line.lastIndexOf(' ', head.length);
  const end = head.length - spaceIndex <= MAX_WRAPPED_WORD_LENGTH ? spaceIndex : head.length;
  return { title: line.slice(0, end), overflow: line.slice(end).trimStart() };
}
