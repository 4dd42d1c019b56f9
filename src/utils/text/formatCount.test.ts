import { formatCount } from './formatCount';

describe('formatCount', () => {
  it.each([
    [0, '0 members'],
    [1, '1 member'],
    [1_234_567, '1,234,567 members'],
  ])('formats %d as %j', (count, expected) => {
    expect(formatCount(count, 'member')).toBe(expected);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'person', 'people')).toBe('2 people');
  });
});
