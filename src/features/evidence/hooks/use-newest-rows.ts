import { useMemo, useState } from 'react';

import { type Table } from '@/domain/journal/table';

const BATCH = 30;

type Source<Row> = {
  table: Table<Row>;
  test: (row: Row) => boolean;
  /** The rows of a search, which take the table's place. */
  found: Row[] | undefined;
};

/** A table's newest matching rows, a batch at a time, so that a long journal costs no more to open. */
export function useNewestRows<Row>({ table, test, found }: Source<Row>): {
  items: Row[];
  onEndReached: () => void;
} {
  const [reach, setReach] = useState({ test, limit: BATCH });
  const limit = reach.test === test ? reach.limit : BATCH;
  const items = useMemo(
    () => found?.slice(0, limit) ?? table.latest(test, limit),
    [found, table, test, limit]
  );
  return {
    items,
    onEndReached() {
      if (items.length === limit) setReach({ test, limit: limit + BATCH });
    },
  };
}
