import { useLayoutEffect, useState } from 'react';

import { type Search } from '@/domain/evidence/search';

/** A quarter of a frame, so that a key never waits for a long journal. */
const SLICE_MS = 4;
/** Once this many rows show, more are not worth a redraw until the search ends. */
const A_SCREENFUL = 10;

/** `total` is undefined while there are pages still to read. */
export type Found<Row, Total> = { rows: Row[]; total: Total | undefined };

/** Runs a search in slices, the first of them before the paint. A new `start` begins it again. */
export function useSearch<Row, Total>(
  start: (() => Search<Row, Total>) | null
): Found<Row, Total> | null {
  const [found, setFound] = useState<Found<Row, Total> | null>(null);

  useLayoutEffect(() => {
    if (!start) return;
    const search = start();
    const rows: Row[] = [];
    let shown = -1;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runSlice(): void {
      const until = performance.now() + SLICE_MS;
      let step = search.next();
      while (!step.done) {
        rows.push(...step.value);
        if (performance.now() >= until) break;
        step = search.next();
      }
      if (step.done) return setFound({ rows, total: step.value });
      if (shown < Math.min(rows.length, A_SCREENFUL)) {
        shown = rows.length;
        setFound({ rows: [...rows], total: undefined });
      }
      timer = setTimeout(runSlice);
    }

    runSlice();
    return () => {
      clearTimeout(timer);
      setFound(null);
    };
  }, [start]);

  return start && found;
}
