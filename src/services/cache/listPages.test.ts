import { selectListValues } from './listPages';

/** `revisions` maps each row, which is its own id, to the revision that confirmed it. */
function selectIds({ page, revisions, pendingIds = [] }) {
  const rows = Object.fromEntries(
    Object.entries(revisions).map(([id, revision]) => [id, { value: id, revision }]),
  );
  return selectListValues({
    pages: [page],
    table: { revision: 9, rows },
    pendingIds,
    getValue: (id) => id,
    compare: (first, second) => first.localeCompare(second),
  });
}

it('includes a row that arrived after the list was requested', () => {
  expect(selectIds({ page: { ids: ['b'], revision: 5 }, revisions: { a: 6, b: 7 } })).toEqual([
    'a',
    'b',
  ]);
});

it('drops an older row that the server no longer lists', () => {
  expect(selectIds({ page: { ids: ['b'], revision: 5 }, revisions: { a: 4, b: 7 } })).toEqual([
    'b',
  ]);
});

it('hides a confirmed row that belongs to a later page', () => {
  const page = { ids: ['b'], revision: 5, nextCursor: 'next' };

  expect(selectIds({ page, revisions: { b: 6, c: 7 } })).toEqual(['b']);
});

it('shows a queued row that belongs to a later page', () => {
  const page = { ids: ['b'], revision: 5, nextCursor: 'next' };

  expect(selectIds({ page, revisions: { b: 6 }, pendingIds: ['c'] })).toEqual(['b', 'c']);
});
