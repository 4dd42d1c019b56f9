import type { BodySegment } from '@/utils/mentions/parseBodySegments';
import { splitAtCodePoint } from '@/utils/text/codePoints';

interface TextLimit {
  codePointCount: number;
  lineCount: number;
}

const collapsedLimit: TextLimit = { codePointCount: 400, lineCount: 10 };
/** Exceeds `collapsedLimit`, so that "Read more" always reveals more than a few words. */
const uncollapsedLimit: TextLimit = { codePointCount: 550, lineCount: 14 };

function truncateText(text: string, { codePointCount, lineCount }: TextLimit): string {
  return splitAtCodePoint(text, codePointCount)[0].split('\n', lineCount).join('\n');
}

/**
 * Returns the start of a long body, or `undefined` if the body is short enough to show whole.
 * A shortened link keeps its whole `url`.
 */
export function collapseSegments(segments: BodySegment[]): BodySegment[] | undefined {
  const text = segments.map((segment) => segment.text).join('');
  if (truncateText(text, uncollapsedLimit) === text) {
    return undefined;
  }
  const head = truncateText(text, collapsedLimit);
  const endsInsideWord = /\S/.test(text.charAt(head.length));
  let remainingLength = (endsInsideWord ? head.replace(/\s\S{1,30}$/, '') : head).trimEnd().length;

  const visibleSegments: BodySegment[] = [];
  for (const segment of segments) {
    if (remainingLength > 0) {
      visibleSegments.push({ ...segment, text: segment.text.slice(0, remainingLength) });
    }
    remainingLength -= segment.text.length;
  }
  return [...visibleSegments, { kind: 'text', text: '…' }];
}
