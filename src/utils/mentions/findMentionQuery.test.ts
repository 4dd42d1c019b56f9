import { findMentionQuery } from './findMentionQuery';

describe('findMentionQuery', () => {
  it.each([
    ['@', { start: 0, end: 1, text: '' }],
    ['Hi @jor', { start: 3, end: 7, text: 'jor' }],
    ['(@Zoé Ma', { start: 1, end: 8, text: 'Zoé Ma' }],
  ])('finds the query at the end of %j', (text, expected) => {
    expect(findMentionQuery({ text, mentions: [] }, text.length)).toEqual(expected);
  });

  it.each([
    '',
    'Hi',
    'ops@example.com',
    'josé@',
    'example.com/@le',
    '@ 5',
    '@le\nna',
    `@${'a'.repeat(61)}`,
  ])('finds no query at the end of %j', (text) => {
    expect(findMentionQuery({ text, mentions: [] }, text.length)).toBeNull();
  });

  it('ends the query at the cursor', () => {
    const query = findMentionQuery({ text: '@le and @tom', mentions: [] }, 3);
    expect(query).toEqual({ start: 0, end: 3, text: 'le' });
  });

  it('finds no query after an inserted mention', () => {
    const draft = { text: '@Lena ', mentions: [{ userId: 'lena', start: 0, end: 5 }] };
    expect(findMentionQuery(draft, 6)).toBeNull();
  });
});
