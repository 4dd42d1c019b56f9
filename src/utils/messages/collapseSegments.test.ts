import { collapseSegments } from './collapseSegments';

function collapseText(text: string) {
  return collapseSegments([{ kind: 'text', text }])
    ?.map((segment) => segment.text)
    .join('');
}

it('leaves 550 characters whole', () => {
  expect(collapseText('a'.repeat(550))).toBeUndefined();
});

it('ends a long text after a whole word', () => {
  expect(collapseText('report '.repeat(100))).toBe(`${'report '.repeat(56)}report…`);
});

it('keeps ten of many short lines', () => {
  expect(collapseText('a\n'.repeat(20))).toBe(`${'a\n'.repeat(9)}a…`);
});

it('does not split an emoji', () => {
  expect(collapseText('🎉'.repeat(600))).toBe(`${'🎉'.repeat(400)}…`);
});

it('keeps the whole URL of a shortened link', () => {
  const url = `https://example.com/${'a'.repeat(600)}`;
  expect(collapseSegments([{ kind: 'link', text: url, url }])?.[0]).toEqual({
    kind: 'link',
    text: url.slice(0, 400),
    url,
  });
});
