import { buildStroke } from '../../../test/support/docFactories';
import { buildPathData, eraseStrokes, getThumbnailViewBox, toBoardPoint } from './strokeGeometry';

it('gives the same point for the same position on two screen sizes', () => {
  expect(toBoardPoint({ x: 195, y: 312 }, 0.39)).toEqual([500, 800]);
  expect(toBoardPoint({ x: 130, y: 208 }, 0.26)).toEqual([500, 800]);
});

it('moves a position outside the board to its edge', () => {
  expect(toBoardPoint({ x: 900, y: -20 }, 0.39)).toEqual([1000, 0]);
});

it('curves through the midpoints and ends at the last point', () => {
  expect(
    buildPathData([
      [0, 0],
      [10, 0],
      [10, 10],
    ]),
  ).toBe('M0,0L5,0Q10,0 10,5Q10,10 10,10');
});

it('draws one point as a line of no length', () => {
  expect(buildPathData([[4, 6]])).toBe('M4,6L4,6');
});

it('erases a stroke that a fast move crosses between its points', () => {
  const strokes = [buildStroke(300), buildStroke(900)];

  expect(eraseStrokes(strokes, [500, 0], [500, 600])).toEqual([buildStroke(900)]);
});

it('centers the drawing in a thumbnail', () => {
  expect(getThumbnailViewBox([buildStroke(1000)])).toBe('50 800 900 400');
});
