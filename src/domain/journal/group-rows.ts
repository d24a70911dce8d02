import { memoize } from './summarise';
import { type Page, type Table } from './table';

/** Looks up a table's rows by something other than their key, in order. A change regroups only its own pages. */
export function groupRows<Row>(
  groupOf: (row: Row) => string
): (table: Table<Row>, group: string) => readonly Row[] {
  const groupsIn = memoize((page: Page<Row>) => {
    const groups = new Map<string, Row[]>();
    for (const row of page) {
      const group = groupOf(row);
      if (!groups.get(group)?.push(row)) groups.set(group, [row]);
    }
    return groups;
  });
  const foundIn = memoize((_: Table<Row>) => new Map<string, Row[]>());

  return (table, group) => {
    const found = foundIn(table);
    const rows =
      found.get(group) ??
      table.pages.flatMap((page) => groupsIn(page).get(group) ?? []);
    found.set(group, rows);
    return rows;
  };
}
