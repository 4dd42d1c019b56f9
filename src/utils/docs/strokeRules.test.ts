import { buildStroke } from '../../../test/support/docFactories';
import { fitsOnWhiteboard, mergeStrokes } from './strokeRules';

it('merges what each side drew and erased', () => {
  const base = [1, 2, 3].map(buildStroke);
  const local = [2, 3, 4].map(buildStroke);
  const remote = [1, 3, 5].map(buildStroke);

  expect(mergeStrokes(base, local, remote)).toEqual([3, 5, 4].map(buildStroke));
});

it.each([
  [2000, 25, true],
  [2001, 1, false],
  [1, 50_001, false],
])('%i strokes of %i points fit: %s', (strokeCount, pointCount, expected) => {
  const stroke = { color: 'ink', width: 10, points: Array(pointCount).fill([0, 0]) };

  expect(fitsOnWhiteboard(Array(strokeCount).fill(stroke))).toBe(expected);
});
