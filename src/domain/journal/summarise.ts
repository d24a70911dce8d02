import { type Page, type Table } from './table';

/** Computes once for each immutable object, for as long as that object lives. */
export function memoize<Key extends object, Value>(
  compute: (key: Key) => Value
): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  };
}

/** A figure over a whole table that, after a change, recounts only the changed pages. */
export function summarise<Row, Part, Whole>(
  ofPage: (page: Page<Row>) => Part,
  combine: (parts: Part[]) => Whole
): (table: Table<Row>) => Whole {
  const part = memoize(ofPage);
  return memoize((table) => combine(table.pages.map(part)));
}
