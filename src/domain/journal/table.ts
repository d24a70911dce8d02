export type Page<Row> = readonly Row[];

const PAGE_ROWS = 50;

/** The first index below `length` that passes a test which, once true, stays true. */
function firstPassing(length: number, test: (i: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (test(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

function replaced<Item>(
  items: readonly Item[],
  [start, end]: [number, number],
  others: readonly Item[]
): Item[] {
  return [...items.slice(0, start), ...others, ...items.slice(end)];
}

/**
 * Immutable rows in order of a unique key, cut into pages that are never empty.
 * A change shares every page it does not touch, which is how storage knows
 * what to write and `summarise` what to recount.
 */
export class Table<Row> {
  constructor(
    readonly keyOf: (row: Row) => string,
    readonly pages: readonly Page<Row>[] = []
  ) {}

  get size(): number {
    return this.pages.reduce((sum, page) => sum + page.length, 0);
  }

  get first(): Row | undefined {
    return this.pages[0]?.[0];
  }

  get last(): Row | undefined {
    return this.pages.at(-1)?.at(-1);
  }

  withPages(pages: readonly Page<Row>[]): Table<Row> {
    return new Table(this.keyOf, pages);
  }

  /** Of rows with the same key, the last one given stays. */
  withRows(rows: readonly Row[]): Table<Row> {
    const byKey = new Map(rows.map((row) => [this.keyOf(row), row]));
    const sorted = [...byKey.keys()].sort().map((key) => byKey.get(key)!);
    const pages: Page<Row>[] = [];
    for (let start = 0; start < sorted.length; start += PAGE_ROWS) {
      pages.push(sorted.slice(start, start + PAGE_ROWS));
    }
    return this.withPages(pages);
  }

  get(key: string): Row | undefined {
    const { page, index, found } = this.locate(key);
    return found ? page[index] : undefined;
  }

  /** Adds the row, or replaces the one with its key. */
  put(row: Row): Table<Row> {
    const { at, page, index, found } = this.locate(this.keyOf(row));
    const rows = replaced(page, [index, found ? index + 1 : index], [row]);
    if (rows.length <= PAGE_ROWS) return this.swapPage(at, [rows]);
    // Rows mostly arrive in order, and then the full page can stay as it is.
    const half = PAGE_ROWS / 2;
    return this.swapPage(
      at,
      index === page.length
        ? [page, [row]]
        : [rows.slice(0, half), rows.slice(half)]
    );
  }

  remove(row: Row | undefined): Table<Row> {
    if (row === undefined) return this;
    const { at, page, index, found } = this.locate(this.keyOf(row));
    if (!found) return this;
    const rows = replaced(page, [index, index + 1], []);
    return this.swapPage(at, rows.length > 0 ? [rows] : []);
  }

  /** The rows from the first key that starts with `from` to the last that starts with `to`. */
  range(from: string, to: string = from): Row[] {
    const start = this.locate(from);
    const end = this.locate(`${to}\uffff`);
    return this.pages
      .slice(start.at, end.at + 1)
      .flatMap((page, i) =>
        page.slice(
          i === 0 ? start.index : 0,
          start.at + i === end.at ? end.index : undefined
        )
      );
  }

  rows(): Row[] {
    return this.pages.flat();
  }

  /** Matching rows from the last backwards, stopping at `limit`. */
  latest(test: (row: Row) => boolean, limit: number = Infinity): Row[] {
    const rows: Row[] = [];
    for (let at = this.pages.length - 1; at >= 0; at--) {
      const page = this.pages[at]!;
      for (let index = page.length - 1; index >= 0; index--) {
        const row = page[index]!;
        if (test(row) && rows.push(row) >= limit) return rows;
      }
    }
    return rows;
  }

  findLast(test: (row: Row) => boolean): Row | undefined {
    return this.latest(test, 1)[0];
  }

  private swapPage(at: number, others: Page<Row>[]): Table<Row> {
    return this.withPages(replaced(this.pages, [at, at + 1], others));
  }

  /** Where the key is, or where it would go. */
  private locate(key: string): {
    at: number;
    page: Page<Row>;
    index: number;
    found: boolean;
  } {
    const { pages, keyOf } = this;
    const at = firstPassing(
      pages.length - 1,
      (i) => keyOf(pages[i]!.at(-1)!) >= key
    );
    const page = pages[at] ?? [];
    const index = firstPassing(page.length, (i) => keyOf(page[i]!) >= key);
    const found = index < page.length && keyOf(page[index]!) === key;
    return { at, page, index, found };
  }
}
