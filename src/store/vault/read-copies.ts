import { buildTables, type Journal, type Rows } from '@/domain/journal';
import { parseJson } from '@/domain/json';
import { type KeyValues } from '@/services/storage/storage';

import {
  type Image,
  isNewerRoot,
  isRoot,
  pageKey,
  type Root,
  ROOT_KEY,
} from './layout';

/** What a copy says of itself, before any page is read. */
export type Survey = {
  file: KeyValues;
  /** Null when the file cannot be opened at all. */
  keys: string[] | null;
  root?: Root;
  isNewer: boolean;
};

export function survey(file: KeyValues): Survey {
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

export const newestFirst = (surveys: Survey[]): Survey[] =>
  [...surveys].sort(
    (a, b) => (b.root?.sequence ?? -1) - (a.root?.sequence ?? -1)
  );

/** The copy's journal, if its root and every page that the root lists can be read. */
export function readWhole({
  file,
  root,
}: Survey): { journal: Journal; image: Image } | undefined {
  if (!root) return undefined;
  const image: Image = { root: JSON.stringify(root), pages: new Map() };
  try {
    const tables = buildTables((name, empty) =>
      empty.withPages(
        root.pages[name].map((number) => {
          const key = pageKey(name, number);
          const page = parseJson(file.get(key));
          if (!Array.isArray(page) || page.length === 0) {
            throw new Error(`${key} holds no rows`);
          }
          image.pages.set(page, { number, key });
          return page as Rows[typeof name][];
        })
      )
    );
    const { settings, device } = root;
    return { journal: { ...tables, settings, device }, image };
  } catch {
    return undefined;
  }
}
