import { parseBodySegments } from './parseBodySegments';

const userId = '0b9f6c1e-52a4-4c0e-9d55-3f1a7e2b8c10';
const taskLink = 'baton://tasks/15acdf93-9a09-4714-a20a-5427c864d1ae';
const getDisplayName = (id) => (id === userId ? 'Lena Fischer' : undefined);

describe('parseBodySegments', () => {
  it('splits a body into mentions, text and links', () => {
    expect(
      parseBodySegments(`<@${userId}> see https://example.com/a?b=1.`, getDisplayName),
    ).toEqual([
      { kind: 'mention', text: '@Lena Fischer', userId },
      { kind: 'text', text: ' see ' },
      { kind: 'link', text: 'https://example.com/a?b=1', url: 'https://example.com/a?b=1' },
      { kind: 'text', text: '.' },
    ]);
  });

  it.each([
    ['example.com', 'https://example.com'],
    ['Http://example.com/A', 'http://example.com/A'],
    ['ops@example.com', 'mailto:ops@example.com'],
    [taskLink, taskLink],
  ])('links %j to %j', (text, url) => {
    expect(parseBodySegments(text, getDisplayName)).toEqual([{ kind: 'link', text, url }]);
  });

  it.each([
    'Open ftp://example.com now',
    'file:///notes',
    'javascript:alert(1)',
    'baton://sign-in?token=abc',
  ])('keeps %j as text', (text) => {
    expect(parseBodySegments(text, getDisplayName)).toEqual([{ kind: 'text', text }]);
  });
});
