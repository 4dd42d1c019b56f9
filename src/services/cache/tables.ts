import { replaceEqualDeep, type QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Conversation, Doc, FeedItem, Task } from '@/services/api/generated';

import type { CachedSummary } from './cachedSummary';

export interface TableValues {
  tasks: Task;
  conversations: Conversation;
  summaries: CachedSummary;
  feedItems: FeedItem;
  docs: Doc;
}

export type TableName = keyof TableValues;

/** The only copy of each entity of one kind, by id. Lists refer to it and hold only ids. */
export interface Table<Value> {
  /** Increases with every write. A row's revision is that of the write that last confirmed it. */
  revision: number;
  rows: Record<string, { value: Value; revision: number }>;
}

export const emptyTable: Table<never> = { revision: 0, rows: {} };

export function getTableKey(name: TableName): QueryKey {
  return ['table', name];
}

export function getTable<Name extends TableName>(
  queryClient: QueryClient,
  name: Name,
): Table<TableValues[Name]> {
  return queryClient.getQueryData<Table<TableValues[Name]>>(getTableKey(name)) ?? emptyTable;
}

export function getRow<Name extends TableName>(
  queryClient: QueryClient,
  name: Name,
  id: string,
): TableValues[Name] | undefined {
  return getTable(queryClient, name).rows[id]?.value;
}

export function getValues<Value>(table: Table<Value>): Value[] {
  return Object.values(table.rows).map((row) => row.value);
}

export function setRows<Name extends TableName>(
  queryClient: QueryClient,
  name: Name,
  values: TableValues[Name][],
): void {
  if (values.length === 0) {
    return;
  }
  const table = getTable(queryClient, name);
  const revision = table.revision + 1;
  const rows = { ...table.rows };
  for (const value of values) {
    rows[value.id] = { value: replaceEqualDeep(rows[value.id]?.value, value), revision };
  }
  queryClient.setQueryData(getTableKey(name), { revision, rows });
}

/** Edits rows without confirming that they still exist, so no list gains a row by it. */
export function updateRows<Name extends TableName>(
  queryClient: QueryClient,
  name: Name,
  update: (value: TableValues[Name]) => TableValues[Name],
): void {
  const table = getTable(queryClient, name);
  const rows = Object.entries(table.rows).map(([id, row]) => [
    id,
    { ...row, value: update(row.value) },
  ]);
  queryClient.setQueryData(getTableKey(name), { ...table, rows: Object.fromEntries(rows) });
}

export function deleteRows<Name extends TableName>(
  queryClient: QueryClient,
  name: Name,
  shouldDelete: (value: TableValues[Name]) => boolean,
): void {
  const table = getTable(queryClient, name);
  const keptRows = Object.entries(table.rows).filter(([, row]) => !shouldDelete(row.value));
  queryClient.setQueryData(getTableKey(name), { ...table, rows: Object.fromEntries(keptRows) });
}
