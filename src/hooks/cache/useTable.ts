import { skipToken, useQuery } from '@tanstack/react-query';

import {
  emptyTable,
  getTableKey,
  type Table,
  type TableName,
  type TableValues,
} from '@/services/cache/tables';

export function useTable<Name extends TableName>(name: Name): Table<TableValues[Name]> {
  const { data } = useQuery<Table<TableValues[Name]>>({
    queryKey: getTableKey(name),
    queryFn: skipToken,
  });
  return data ?? emptyTable;
}

/** Renders again only when this one row changes. */
export function useRow<Name extends TableName>(
  name: Name,
  id: string,
): TableValues[Name] | undefined {
  return useQuery({
    queryKey: getTableKey(name),
    queryFn: skipToken,
    select: (table: Table<TableValues[Name]>) => table.rows[id]?.value,
  }).data;
}
