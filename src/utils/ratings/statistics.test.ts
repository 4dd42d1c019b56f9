import { getOnTimePercent } from './statistics';

it.each([
  [0, 0, undefined],
  [0, 2, 0],
  [11, 12, 92],
  [299, 300, 99],
  [3, 3, 100],
])(
  'returns the percentage for %d of %d deadlines',
  (onTimeTaskCount, deadlineTaskCount, expected) => {
    expect(getOnTimePercent({ onTimeTaskCount, deadlineTaskCount })).toBe(expected);
  },
);
