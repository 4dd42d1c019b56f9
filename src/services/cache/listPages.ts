import type { Table } from './tables';

export interface ListPage {
  ids: string[];
  nextCursor?: string;
  /** The revision of the table when the page was requested. */
  revision: number;
}

interface ListSelection<Row, Value> {
  pages: ListPage[];
  table: Table<Row>;
  /** The rows that queued commands create or change. */
  pendingIds: Iterable<string>;
  /** Returns the row as the user sees it, or `undefined` if it does not belong to the list. */
  getValue: (id: string) => Value | undefined;
  compare: (first: Value, second: Value) => number;
}

/**
 * Returns the rows that the server listed, together with those that arrived after the list was
 * requested. Events therefore never edit a list, and a slow response cannot hide a newer row.
 */
export function selectListValues<Row, Value>(selection: ListSelection<Row, Value>): Value[] {
  const { pages, table, getValue, compare } = selection;
  const pendingIds = new Set(selection.pendingIds);
  const listedIds = new Set(pages.flatMap((page) => page.ids));
  const listRevision = pages[0]?.revision ?? 0;
  const recentIds = Object.entries(table.rows)
    .filter(([, row]) => row.revision > listRevision)
    .map(([id]) => id);

  const sortedRows = [...new Set([...listedIds, ...recentIds, ...pendingIds])]
    .flatMap((id) => {
      const value = getValue(id);
      return value ? [{ id, value }] : [];
    })
    .sort((first, second) => compare(first.value, second.value));

  // A confirmed row that sorts after the loaded pages waits for its page.
  const lastVisibleIndex = pages.at(-1)?.nextCursor
    ? sortedRows.findLastIndex((row) => listedIds.has(row.id))
    : sortedRows.length;
  return sortedRows
    .filter((row, index) => index <= lastVisibleIndex || pendingIds.has(row.id))
    .map((row) => row.value);
}
