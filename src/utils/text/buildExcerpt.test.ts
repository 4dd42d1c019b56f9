import { buildExcerpt } from './buildExcerpt';

describe('buildExcerpt', () => {
  it('returns a short text as one line', () => {
    expect(buildExcerpt('The\n\nbudget', 'budget')).toEqual({
      text: 'The budget',
      ranges: [{ start: 4, end: 10 }],
    });
  });

  it('starts at a word shortly before a distant match', () => {
    const text = `${'first '.repeat(50)}Budget${' last'.repeat(50)}`;
    expect(buildExcerpt(text, 'budget', 30)).toEqual({
      text: '…first first first Budget last…',
      ranges: [{ start: 19, end: 25 }],
    });
  });

  it('returns the start of a text without a match', () => {
    expect(buildExcerpt('🎉'.repeat(10), 'budget', 3)).toEqual({ text: '🎉🎉🎉…', ranges: [] });
  });
});
