import type { TextRange } from '@/utils/text/TextRange';
import { toTimestamp } from '@/utils/time/wallClock';

import { findDeadlinePhrase } from './findDeadlinePhrase';
import { resolveDeadline } from './resolveDeadline';
import { removeRanges, splitTitle } from './title';

export interface TaskInputOptions {
  /** A Date or epoch milliseconds. */
  now: Date | number;
  /** The creator's profile timezone. */
  timeZone: string;
  /** Keeps the phrase in the title, after the user dismissed the deadline chip. */
  ignoreDeadline?: boolean;
}

export interface ParsedTaskInput {
  title: string;
  /** Further lines and the title's overflow; empty when there are none. */
  description: string;
  deadlineUtc: string | null;
  /** The deadline phrase in the typed text, including its preposition. */
  deadlineRange: TextRange | null;
}

/** Splits typed text into a title, a description and the deadline that ends its first line. */
export function parseTaskInput(text: string, options: TaskInputOptions): ParsedTaskInput {
  return parseMaskedTaskInput({ text, maskedText: text, removedRanges: [] }, options);
}

interface MaskedTaskInput {
  text: string;
  /** `text` at the same offsets, with whatever must not affect the deadline overwritten. */
  maskedText: string;
  /** Ranges to leave out of the title. */
  removedRanges: TextRange[];
}

/** The title is the first line that is not blank in `maskedText`. */
export function parseMaskedTaskInput(
  { text, maskedText, removedRanges }: MaskedTaskInput,
  options: TaskInputOptions,
): ParsedTaskInput {
  const lineEnd = findTitleLineEnd(maskedText);
  const line = text.slice(0, lineEnd);
  const deadline = options.ignoreDeadline
    ? null
    : findDeadline(maskedText.slice(0, lineEnd), options);

  const phraseRanges = deadline ? [includeFinalPunctuation(line, deadline.range)] : [];
  const lineRanges = [...removedRanges, ...phraseRanges].filter(({ start }) => start < lineEnd);
  const { title, overflow } = splitTitle(removeRanges(line, lineRanges));
  return {
    title,
    description: (overflow + text.slice(lineEnd)).trim(),
    deadlineUtc: deadline?.timestamp ?? null,
    deadlineRange: deadline?.range ?? null,
  };
}

/** Returns the end offset of the first line of `text` that is not blank. */
export function findTitleLineEnd(text: string): number {
  const lineBreakIndex = text.indexOf('\n', text.length - text.trimStart().length);
  return lineBreakIndex === -1 ? text.length : lineBreakIndex;
}

function findDeadline(
  line: string,
  options: TaskInputOptions,
): { timestamp: string; range: TextRange } | null {
  const range = findDeadlinePhrase(line);
  if (!range) return null;
  const now = options.now.valueOf();
  const instant = resolveDeadline(line.slice(range.start, range.end), now, options.timeZone);
  return instant !== null && instant > now ? { timestamp: toTimestamp(instant), range } : null;
}

function includeFinalPunctuation(line: string, { start, end }: TextRange): TextRange {
  return { start, end: end + line.slice(end).search(/[^\s.!?…]|$/) };
}
