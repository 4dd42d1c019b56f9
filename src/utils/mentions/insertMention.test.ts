import { insertMention } from './insertMention';

const user = { id: 'lena', displayName: 'Lena Fischer' };

describe('insertMention', () => {
  it('replaces the query with the name and a space', () => {
    expect(insertMention({ text: 'Hi @le', mentions: [] }, { start: 3, end: 6 }, user)).toEqual({
      draft: { text: 'Hi @Lena Fischer ', mentions: [{ userId: 'lena', start: 3, end: 16 }] },
      cursor: 17,
    });
  });

  it('shifts a later mention', () => {
    const draft = { text: '@le and @Tom', mentions: [{ userId: 'tom', start: 8, end: 12 }] };
    expect(insertMention(draft, { start: 0, end: 3 }, user).draft).toEqual({
      text: '@Lena Fischer and @Tom',
      mentions: [
        { userId: 'lena', start: 0, end: 13 },
        { userId: 'tom', start: 18, end: 22 },
      ],
    });
  });
});
