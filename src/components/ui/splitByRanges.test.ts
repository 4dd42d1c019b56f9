import { splitByRanges } from './splitByRanges';

it('splits the text at the bounds of a range', () => {
  expect(splitByRanges('the office lease', [{ start: 4, end: 10 }])).toEqual([
    { text: 'the ', isInRange: false },
    { text: 'office', isInRange: true },
    { text: ' lease', isInRange: false },
  ]);
});

it('returns each character once for unsorted, overlapping ranges', () => {
  const ranges = [
    { start: 2, end: 9 },
    { start: 0, end: 4 },
    { start: 1, end: 2 },
  ];

  expect(splitByRanges('office', ranges)).toEqual([
    { text: 'offi', isInRange: true },
    { text: 'ce', isInRange: true },
  ]);
});
