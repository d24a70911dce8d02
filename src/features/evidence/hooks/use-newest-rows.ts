import { useMemo, useState } from 'react';

import { type Table } from '@/domain/journal/table';

const BATCH = 30;

/** A table's newest matching rows, a batch at a time, so that a long journal costs no more to open. */
export function useNewestRows<Row>(
  table: Table<Row>,
  test: (row: Row) => boolean
): { items: Row[]; onEndReached: () => void } {
  const [reach, setReach] = useState({ test, limit: BATCH });
  const limit = reach.test === test ? reach.limit : BATCH;
  const items = useMemo(() => table.latest(test, limit), [table, test, limit]);
  return {
    items,
    onEndReached() {
      if (items.length === limit) setReach({ test, limit: limit + BATCH });
    },
  };
}
