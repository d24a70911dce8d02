import { BACKUP_ROWS, BACKUP_TABLES } from '@/domain/backup/backup-tables';
import { type MissingRows } from '@/domain/backup/missing-rows';
import { stampEveryAttempt } from '@/domain/backup/restore-backup';
import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { buildTables, type Journal } from '@/domain/journal/journal';
import { parseJson } from '@/domain/journal/json';
import { migrate, SCHEMA_VERSION } from '@/domain/journal/migrations';
import { type Rows } from '@/domain/journal/model';
import { settingsSchema } from '@/domain/journal/schema';

import { type CopyIndex, lastNumberOf } from './copy';

export type Rescue = {
  journal: Journal;
  /** The text of each row that is too damaged to use, or that the two copies word differently. */
  unreadable: string[];
  missing: MissingRows;
};

type FoundPage = { number: number; text: string; isRight: boolean };

/** A table's pages from both copies, oldest first, so that a row's latest state comes last. */
function pagesOf(newestFirst: CopyIndex[], table: string): FoundPage[] {
  const found = newestFirst.flatMap(({ copy, pages }) =>
    pages
      .filter((page) => page.table === table)
      .map((page) => ({
        number: page.number,
        text: copy.file.get(page.key) ?? '',
        isRight: copy.readPage(page) !== undefined,
      }))
  );
  const right = new Set(
    found.filter(({ isRight }) => isRight).map(({ number }) => number)
  );
  // Pages from before the newest root can bring deleted rows back, so they are only for a table with a gap.
  const root = newestFirst[0]?.root;
  const listed = new Set(root?.pages[table]);
  const isWhole = root && [...listed].every((number) => right.has(number));
  const outdatedUpTo = isWhole ? lastNumberOf(root) : 0;
  return found
    .filter(({ number, isRight }) => isRight || !right.has(number))
    .filter(({ number }) => listed.has(number) || number > outdatedUpTo)
    .sort((a, b) => a.number - b.number);
}

/** Rows are flat, and a quote inside text is escaped, so this mark is only ever between rows. */
const rowTexts = (page: string): string[] =>
  page
    .replace(/^\[|\]$/g, '')
    .split(/,(?=\{"\w+":)/)
    .filter(Boolean);

/** Where a page is damaged in both copies, either wording of a row may be the right one, and only the later is used. */
const displacedRows = (pages: FoundPage[]): string[] =>
  pages.flatMap(({ number, text }, i) => {
    const twin = pages[i + 1];
    return twin?.number === number && twin.text !== text
      ? rowTexts(text).filter((row) => !twin.text.includes(row))
      : [];
  });

/** Every row that can still be read in either copy, in today's format, and what cannot. */
export function rescue(newestFirst: CopyIndex[]): Rescue {
  const found = BACKUP_TABLES.map((name) => ({
    name,
    pages: pagesOf(newestFirst, name),
  }));
  const rows = found.map(({ name, pages }) => [
    name,
    pages
      .flatMap(({ text }) => rowTexts(text))
      .map((text) => parseJson(text) ?? text),
  ]);
  const versions = newestFirst.map(({ root }) => root?.schemaVersion ?? 1);
  const raw = migrate(
    {
      ...Object.fromEntries(rows),
      settings: newestFirst[0]?.uncheckedRoot.settings,
    },
    Math.min(SCHEMA_VERSION, ...versions)
  );

  const unreadable = new Set(
    found.flatMap(({ pages }) => displacedRows(pages))
  );
  const tables = buildTables((name, empty) => {
    const schema = BACKUP_ROWS[name];
    if (!schema) return empty;
    // An attempt that moved to another day has two keys, and one id.
    const byId = new Map<string, Rows[typeof name]>();
    for (const value of raw[name] as unknown[]) {
      const row = schema.safeParse(value).data;
      if (row) byId.set('id' in row ? row.id : empty.keyOf(row), row);
      else if (typeof value === 'string') unreadable.add(value);
      else unreadable.add(JSON.stringify(value));
    }
    return empty.withRows([...byId.values()]);
  });
  const journal: Journal = {
    ...stampEveryAttempt(tables),
    settings:
      settingsSchema.safeParse(raw.settings).data ?? EMPTY_JOURNAL.settings,
    device: EMPTY_JOURNAL.device,
  };

  const missing: MissingRows = {};
  const counts = newestFirst[0]?.root?.rowCounts;
  for (const name of BACKUP_TABLES) {
    const count = (counts?.[name] ?? 0) - journal[name].size;
    if (count > 0) missing[name] = count;
  }
  return { journal, unreadable: [...unreadable], missing };
}
