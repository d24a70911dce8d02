import { buildTables, type Journal } from '@/domain/journal/journal';
import { SCHEMA_VERSION } from '@/domain/journal/migrations';
import { type Rows } from '@/domain/journal/model';
import { upgradeJournal } from '@/domain/journal/upgrade';

import { unlessFails } from '../succeeds';
import { type CopyIndex, lastNumberOf } from './copy';
import { pagesChecksum, type Root, type StoredJournal } from './layout';

export type Reading = { journal: Journal; root: Root; stored: StoredJournal };

/** The state that one copy's root lists, with each page from a copy where it is right. Throws if there is none. */
function readState(own: CopyIndex, copies: CopyIndex[]): Reading | undefined {
  const { root, rootText = '' } = own;
  if (!root) return undefined;
  const { schemaVersion, sequence, settings, device } = root;
  const stored: StoredJournal = { sequence, rootText, pages: new Map() };
  const sources = [own, ...copies.filter((each) => each !== own)].map(
    ({ copy, pages }) => ({
      copy,
      byNumber: new Map(pages.map((page) => [page.number, page])),
    })
  );

  const used = new Set([own.copy]);

  function readRows(number: number): unknown[] {
    for (const { copy, byNumber } of sources) {
      const page = byNumber.get(number);
      const rows = page && copy.readPage(page);
      if (!page || !rows) continue;
      used.add(copy);
      stored.pages.set(rows, page);
      return rows;
    }
    throw new Error(`Page ${number} is right in neither copy.`);
  }

  const tables = Object.entries(root.pages).map(
    ([name, numbers]) => [name, numbers.map(readRows)] as const
  );
  if (pagesChecksum(stored.pages) !== (root.pagesChecksum ?? 0)) {
    throw new Error('These pages were not saved with this root.');
  }
  own.copy.isSound = used.size === 1;
  if (schemaVersion < SCHEMA_VERSION) {
    const rows = tables.map(([name, pages]) => [name, pages.flat()]);
    const raw = { ...Object.fromEntries(rows), settings, device };
    return { journal: upgradeJournal(raw, schemaVersion), root, stored };
  }
  const pagesOf = Object.fromEntries(tables);
  const built = buildTables((name, empty) =>
    empty.withPages(pagesOf[name] as Rows[typeof name][][])
  );
  return { journal: { ...built, settings, device }, root, stored };
}

/** Whether a copy has rows from after this state, which opening it would erase. */
function hasLaterPages({ root, pages }: CopyIndex, state: Root): boolean {
  if (root && root.sequence <= state.sequence) return false;
  const last = lastNumberOf(state);
  return pages.some(({ number }) => number > last);
}

/** The newest state that is whole, unless rows that were saved after it can still be rescued. */
export function readNewestState(newestFirst: CopyIndex[]): Reading | undefined {
  for (const own of newestFirst) {
    const reading = unlessFails(() => readState(own, newestFirst));
    if (!reading) continue;
    return newestFirst.some((each) => hasLaterPages(each, reading.root))
      ? undefined
      : reading;
  }
  return undefined;
}

/** One copy's word is taken only with its checksum, since damage can change the number too. */
export function isNewerFormat(copies: CopyIndex[]): boolean {
  const newer = copies.filter(
    ({ uncheckedRoot }) => Number(uncheckedRoot.schemaVersion) > SCHEMA_VERSION
  );
  return newer.length > 1 || newer.some(({ root }) => root);
}
