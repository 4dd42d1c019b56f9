import { splitAtCodePoint } from './codePoints';
import { findMatchRanges } from './search';
import type { TextRange } from './TextRange';

/** Short enough that the match is visible in a one-line row at 320 dp. */
const LEADING_CONTEXT_LENGTH = 20;

/**
 * Returns one line of at most `maxLength` code points around the first match of `query`, plus an
 * ellipsis at each truncated end. `ranges` refer to the returned `text`.
 */
export function buildExcerpt(
  text: string,
  query: string,
  maxLength = 100,
): { text: string; ranges: TextRange[] } {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findMatchRanges(line, query)[0]?.start ?? 0;
  const start = matchStart - getLeadingContext(line.slice(0, matchStart)).length;
  const [head, tail] = splitAtCodePoint(line.slice(start), maxLength);
  const excerpt = `${start > 0 ? '…' : ''}${head.trimEnd()}${tail === '' ? '' : '…'}`;
  return { text: excerpt, ranges: findMatchRanges(excerpt, query) };
}

function getLeadingContext(prefix: string): string {
  const characters = Array.from(prefix);
  if (characters.length <= LEADING_CONTEXT_LENGTH) return prefix;
  const context = characters.slice(-LEADING_CONTEXT_LENGTH).join('');
  return context.slice(context.indexOf(' ') + 1);
}
