import type { TextRange } from '@/utils/text/TextRange';

interface TextSegment {
  text: string;
  isInRange: boolean;
}

/** Splits `text` into consecutive, non-empty segments. `ranges` may be unsorted and may overlap. */
export function splitByRanges(text: string, ranges: readonly TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const start = Math.max(offset, range.start);
    const end = Math.max(start, range.end);
    segments.push({ text: text.slice(offset, start), isInRange: false });
    segments.push({ text: text.slice(start, end), isInRange: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isInRange: false });
  return segments.filter((segment) => segment.text !== '');
}
