import { formatNameList, getFirstName } from './names';

describe('getFirstName', () => {
  it.each([
    [' Lena  Fischer', 'Lena'],
    ['Anne-Marie Roy', 'Anne-Marie'],
    ['佐藤', '佐藤'],
  ])('shortens %j to %j', (displayName, expected) => {
    expect(getFirstName(displayName)).toBe(expected);
  });
});

describe('formatNameList', () => {
  it.each([
    [[], ''],
    [['A'], 'A'],
    [['A', 'B'], 'A and B'],
    [['A', 'B', 'C'], 'A, B and C'],
    [['A', 'B', 'C', 'D'], 'A, B and 2 others'],
  ])('formats %j as %j', (names, expected) => {
    expect(formatNameList(names)).toBe(expected);
  });
});
