import type { Stroke } from '@/services/api/generated';
import { LIMITS } from '@/utils/text/limits';

export function fitsOnWhiteboard(strokes: Stroke[]): boolean {
  const pointCount = strokes.reduce((count, stroke) => count + stroke.points.length, 0);
  return (
    strokes.length <= LIMITS.maxWhiteboardStrokeCount &&
    pointCount <= LIMITS.maxWhiteboardPointCount
  );
}

/** Strokes have no ids, so two are the same if their values are. */
function getStrokeKey({ color, width, points }: Stroke): string {
  return `${color} ${width} ${points}`;
}

export function areStrokesEqual(first: Stroke[], second: Stroke[]): boolean {
  return first === second || first.map(getStrokeKey).join() === second.map(getStrokeKey).join();
}

function subtractStrokes(strokes: Stroke[], excludedStrokes: Stroke[]): Stroke[] {
  const excludedKeys = new Set(excludedStrokes.map(getStrokeKey));
  return strokes.filter((stroke) => !excludedKeys.has(getStrokeKey(stroke)));
}

/** Returns `remote` with the strokes that `local` added to `base`, and without those it erased. */
export function mergeStrokes(base: Stroke[], local: Stroke[], remote: Stroke[]): Stroke[] {
  const erasedStrokes = subtractStrokes(base, local);
  return [...subtractStrokes(remote, erasedStrokes), ...subtractStrokes(local, base)];
}
