import * as fc from 'fast-check';

import { Table } from './table';

const key = (n) => String(n).padStart(3, '0');
const empty = new Table((row) => row.key);
const filled = (count) =>
  empty.withRows(Array.from({ length: count }, (_, n) => ({ key: key(n) })));

it('holds what a sorted map would, after any puts and removes', () => {
  const change = fc.tuple(fc.nat(4), fc.nat(499).map(key), fc.nat());
  fc.assert(
    fc.property(
      fc.array(change, { maxLength: 900, size: 'max' }),
      (changes) => {
        const map = new Map();
        let table = empty;
        for (const [kind, key, value] of changes) {
          table =
            kind === 0 ? table.remove({ key }) : table.put({ key, value });
          if (kind === 0) map.delete(key);
          else map.set(key, { key, value });
        }
        const rows = [...map.keys()].sort().map((each) => map.get(each));

        expect(table.rows()).toEqual(rows);
        expect(table.size).toBe(map.size);
        expect(changes.map(([, key]) => table.get(key))).toEqual(
          changes.map(([, key]) => map.get(key))
        );
        expect(table.range('1', '3')).toEqual(
          rows.filter((row) => /^[1-3]/.test(row.key))
        );
        expect(table.range('42')).toEqual(
          rows.filter((row) => row.key.startsWith('42'))
        );
        expect(
          table.pages.filter(({ length }) => length < 1 || length > 50)
        ).toEqual([]);
      }
    ),
    { seed: 1, numRuns: 60 }
  );
});

it('shares every page that a change does not touch', () => {
  const table = filled(150);
  const shared = (changed) =>
    changed.pages.map((page) => table.pages.includes(page));

  expect(shared(table.put({ key: '075' }))).toEqual([true, false, true]);
  expect(shared(table.put({ key: '075a' }))).toEqual([
    true,
    false,
    false,
    true,
  ]);
  expect(shared(table.put({ key: '300' }))).toEqual([true, true, true, false]);
});

it('lists the latest matches first, across pages, up to a limit', () => {
  const rows = filled(210).latest((row) => row.key.endsWith('5'), 3);
  expect(rows.map((row) => row.key)).toEqual(['205', '195', '185']);
});
