import { formatDuration } from './formatDuration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [42, '0:42'],
    [59.9, '0:59'],
    [300, '5:00'],
    [-1, '0:00'],
    [NaN, '0:00'],
  ])('formats %j as %j', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});
