import { countCodePoints, countUtf8Bytes, splitAtCodePoint } from './codePoints';

describe('code points', () => {
  it('counts an emoji once', () => {
    expect(countCodePoints('🎉'.repeat(140))).toBe(140);
  });

  it('counts UTF-8 bytes', () => {
    expect(countUtf8Bytes('aö🎉')).toBe(7);
  });

  it.each([
    ['a🎉🎉b', 2, ['a🎉', '🎉b']],
    ['abc', 5, ['abc', '']],
    ['abc', 0, ['', 'abc']],
  ])('splits %j after %d code points', (text, count, expected) => {
    expect(splitAtCodePoint(text, count)).toEqual(expected);
  });
});
