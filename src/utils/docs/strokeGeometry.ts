import type { Stroke } from '@/services/api/generated';

/** A position in board units, which are the same on every screen. */
export type BoardPoint = Stroke['points'][number];

export const boardWidth = 1000;
export const boardHeight = 1600;
export const boardViewBox = `0 0 ${boardWidth} ${boardHeight}`;

/** Closer points add jitter and no shape. */
const minPointDistance = 5;
const thumbnailMargin = 50;
const minThumbnailSize = 400;

function roundWithin(value: number, max: number): number {
  return Math.min(Math.max(Math.round(value), 0), max);
}

/** `scale` is the size of a board unit in dp. A position outside the board moves to its edge. */
export function toBoardPoint({ x, y }: { x: number; y: number }, scale: number): BoardPoint {
  return [roundWithin(x / scale, boardWidth), roundWithin(y / scale, boardHeight)];
}

function getDistance([firstX, firstY]: BoardPoint, [secondX, secondY]: BoardPoint): number {
  return Math.hypot(secondX - firstX, secondY - firstY);
}

function interpolatePoint(start: BoardPoint, end: BoardPoint, ratio: number): BoardPoint {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

/** Returns `points` itself if `point` is too close to the last one. */
export function appendPoint(points: BoardPoint[], point: BoardPoint): BoardPoint[] {
  const lastPoint = points.at(-1);
  const isTooClose = lastPoint && getDistance(lastPoint, point) < minPointDistance;
  return isTooClose ? points : [...points, point];
}

/**
 * Returns SVG path data that curves through the midpoints between `points`. A single point gives
 * a line of no length, which round caps draw as a dot.
 */
export function buildPathData(points: BoardPoint[]): string {
  return points
    .map((point, index) => {
      const midpoint = interpolatePoint(point, points[index + 1] ?? point, 0.5);
      return index === 0 ? `M${point}L${midpoint}` : `Q${point} ${midpoint}`;
    })
    .join('');
}

function getSegmentDistance(point: BoardPoint, start: BoardPoint, end: BoardPoint): number {
  const dotProduct =
    (point[0] - start[0]) * (end[0] - start[0]) + (point[1] - start[1]) * (end[1] - start[1]);
  const ratio = dotProduct <= 0 ? 0 : Math.min(dotProduct / getDistance(start, end) ** 2, 1);
  return getDistance(point, interpolatePoint(start, end, ratio));
}

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function getBounds(points: BoardPoint[], margin: number): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const point of points) {
    bounds.left = Math.min(bounds.left, point[0] - margin);
    bounds.right = Math.max(bounds.right, point[0] + margin);
    bounds.top = Math.min(bounds.top, point[1] - margin);
    bounds.bottom = Math.max(bounds.bottom, point[1] + margin);
  }
  return bounds;
}

export const eraserRadius = 30;

// The eraser tests every stroke on every move, and the bounds rule most of them out.
const hitBoundsByStroke = new WeakMap<Stroke, Bounds>();

function isUnderEraser(stroke: Stroke, center: BoardPoint): boolean {
  const { points, width } = stroke;
  const maxDistance = eraserRadius + width / 2;
  const bounds = hitBoundsByStroke.get(stroke) ?? getBounds(points, maxDistance);
  hitBoundsByStroke.set(stroke, bounds);
  const [x, y] = center;
  if (x < bounds.left || x > bounds.right || y < bounds.top || y > bounds.bottom) {
    return false;
  }
  return points.some(
    (point, index) => getSegmentDistance(center, point, points[index + 1] ?? point) <= maxDistance,
  );
}

/** Removes each stroke that the eraser touches from `start` to `end`. Without one, returns `strokes`. */
export function eraseStrokes(strokes: Stroke[], start: BoardPoint, end: BoardPoint): Stroke[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / eraserRadius));
  const centers = Array.from({ length: stepCount }, (_, index) =>
    interpolatePoint(start, end, (index + 1) / stepCount),
  );
  const keptStrokes = strokes.filter(
    (stroke) => !centers.some((center) => isUnderEraser(stroke, center)),
  );
  return keptStrokes.length < strokes.length ? keptStrokes : strokes;
}

/** Returns the SVG view box of the part of the board that is drawn on. */
export function getThumbnailViewBox(strokes: Stroke[]): string {
  const points = strokes.flatMap((stroke) => stroke.points);
  if (points.length === 0) {
    return boardViewBox;
  }
  const { left, top, right, bottom } = getBounds(points, thumbnailMargin);
  const width = Math.max(right - left, minThumbnailSize);
  const height = Math.max(bottom - top, minThumbnailSize);
  return `${(left + right - width) / 2} ${(top + bottom - height) / 2} ${width} ${height}`;
}
