import { buildTables, type Journal } from '@/domain/journal/journal';
import { parseJson } from '@/domain/journal/json';
import { SCHEMA_VERSION } from '@/domain/journal/migrations';
import { type Rows, type TableName } from '@/domain/journal/model';
import { upgradeJournal } from '@/domain/journal/upgrade';
import { type KeyValues } from '@/services/storage/storage';

import {
  isNewerRoot,
  isRoot,
  pageKey,
  type Root,
  ROOT_KEY,
  type StoredJournal,
} from './layout';

/** What a copy says of itself, before any page is read. */
export type CopyHeader = {
  file: KeyValues;
  /** Null when the file cannot be opened at all. */
  keys: string[] | null;
  root?: Root;
  isNewer: boolean;
};

export function readHeader(file: KeyValues): CopyHeader {
  try {
    const value = parseJson(file.get(ROOT_KEY));
    return {
      file,
      keys: file.keys(),
      root: isRoot(value) ? value : undefined,
      isNewer: isNewerRoot(value),
    };
  } catch {
    return { file, keys: null, isNewer: false };
  }
}

export const newestFirst = (headers: CopyHeader[]): CopyHeader[] =>
  [...headers].sort(
    (a, b) => (b.root?.sequence ?? -1) - (a.root?.sequence ?? -1)
  );

/** The copy's journal, if its root and every page that the root lists can be read. */
export function readWhole({
  file,
  root,
}: CopyHeader): { journal: Journal; image: StoredJournal } | undefined {
  if (!root) return undefined;
  const image: StoredJournal = { root: JSON.stringify(root), pages: new Map() };
  const readPages = <Name extends TableName>(name: Name): Rows[Name][][] =>
    root.pages[name].map((number) => {
      const key = pageKey(name, number);
      const page = parseJson(file.get(key));
      if (!Array.isArray(page) || page.length === 0) {
        throw new Error(`${key} holds no rows`);
      }
      image.pages.set(page, { number, key });
      return page as Rows[Name][];
    });
  try {
    const { settings, device, schemaVersion } = root;
    if (schemaVersion < SCHEMA_VERSION) {
      const names = Object.keys(root.pages) as TableName[];
      const rows = names.map((name) => [name, readPages(name).flat()]);
      const stored = { ...Object.fromEntries(rows), settings, device };
      return { journal: upgradeJournal(stored, schemaVersion), image };
    }
    const tables = buildTables((name, empty) =>
      empty.withPages(readPages(name))
    );
    return { journal: { ...tables, settings, device }, image };
  } catch {
    return undefined;
  }
}
