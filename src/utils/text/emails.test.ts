import { isValidEmail, parseEmailList } from './emails';

describe('isValidEmail', () => {
  it.each(['First.Last@Example.com ', "o'neil+ops@mail.example.co.uk", 'jörg@müller.de'])(
    'accepts %j',
    (email) => {
      expect(isValidEmail(email)).toBe(true);
    },
  );

  it.each([
    '',
    'a@example',
    'a@@example.com',
    'a b@example.com',
    'a..b@example.com',
    'a@example.c',
  ])('rejects %j', (email) => {
    expect(isValidEmail(email)).toBe(false);
  });
});

describe('parseEmailList', () => {
  it.each([
    'a@example.com; B <b@example.com>,\na@example.com',
    'A@Example.com  b@example.com ',
    'a@example.com\tb@example.com\r\n',
    '"Doe, Ann" <a@example.com>, "Roe; Bo" <b@example.com>',
    'Ann Doe <a@example.com> Bo Roe <b@example.com>',
    'a@example.com Bo <b@example.com>',
    'mailto:a@example.com and "b@example.com".',
    '\u202Aa@example.com\u202C, b@example.com',
  ])('finds two addresses in %j', (text) => {
    expect(parseEmailList(text)).toEqual({
      emails: ['a@example.com', 'b@example.com'],
      invalidEntries: [],
    });
  });

  it('returns the invalid entries as typed', () => {
    expect(parseEmailList('Tom Okafor, a@example.com, Bo@example, Cy <cy@>')).toEqual({
      emails: ['a@example.com'],
      invalidEntries: ['Tom Okafor', 'Bo@example', 'cy@'],
    });
  });

  it('returns nothing for separators alone', () => {
    expect(parseEmailList(' ,;\n')).toEqual({ emails: [], invalidEntries: [] });
  });
});
