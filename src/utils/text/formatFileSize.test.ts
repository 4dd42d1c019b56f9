import { formatFileSize } from './formatFileSize';

describe('formatFileSize', () => {
  it.each([
    [0, '0 B'],
    [1023, '1023 B'],
    [1024, '1 KB'],
    [348_500, '340 KB'],
    [1_048_575, '1 MB'],
    [1_258_291, '1.2 MB'],
    [104_857_600, '100 MB'],
    [2_147_483_648, '2 GB'],
  ])('formats %j as %j', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});
