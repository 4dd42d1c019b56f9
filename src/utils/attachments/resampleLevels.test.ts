import { resampleLevels } from './resampleLevels';

it.each([
  [
    [0, 20, 60, 100],
    [10, 80],
  ],
  [
    [10, 90],
    [10, 10, 90, 90],
  ],
  [[], [0, 0]],
])('resamples %j to %j', (levels, expected) => {
  expect(resampleLevels(levels, expected.length)).toEqual(expected);
});
