import { BACKUP_ROWS } from '@/domain/backup/backup-tables';
import { EMPTY_JOURNAL } from '@/domain/journal/empty-journal';
import { buildTables, type Journal } from '@/domain/journal/journal';
import { parseJson } from '@/domain/journal/json';
import { settingsSchema } from '@/domain/journal/schema';

import { succeeds } from '../succeeds';
import { pageNumber } from './layout';
import { type CopyHeader } from './read-copies';

export type Salvage = { journal: Journal; unreadable: string[] };

/** A table's pages from both copies, oldest first, so that a row's latest state comes last. */
function pageTexts(headers: CopyHeader[], table: string): string[] {
  const pages: { number: number; text: string }[] = [];
  for (const { file, keys } of headers) {
    for (const key of keys ?? []) {
      if (!key.startsWith(`${table}/`)) continue;
      succeeds(() =>
        pages.push({ number: pageNumber(key), text: file.get(key) ?? '' })
      );
    }
  }
  return pages.sort((a, b) => a.number - b.number).map(({ text }) => text);
}

/** Rows are flat, and a quote inside text is escaped, so this mark is only ever between rows. */
const rowTexts = (page: string): string[] =>
  page
    .replace(/^\[|\]$/g, '')
    .split(/,(?=\{"\w+":)/)
    .filter(Boolean);

/** Every row that can still be read in either copy, and the text of those that cannot. */
export function salvage(headers: CopyHeader[]): Salvage {
  const unreadable = new Set<string>();
  const tables = buildTables((name, empty) => {
    const schema = BACKUP_ROWS[name];
    if (!schema) return empty;
    const rows = pageTexts(headers, name)
      .flatMap(rowTexts)
      .flatMap((text) => {
        const row = schema.safeParse(parseJson(text));
        if (!row.success) unreadable.add(text);
        return row.success ? [row.data] : [];
      });
    return empty.withRows(rows);
  });
  const settings =
    settingsSchema.safeParse(headers[0]?.root?.settings).data ??
    EMPTY_JOURNAL.settings;
  return {
    journal: { ...EMPTY_JOURNAL, ...tables, settings },
    unreadable: [...unreadable],
  };
}
