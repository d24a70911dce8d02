import { ROW_SCHEMAS, settingsSchema } from '@/domain/backup/schema';
import { buildTables, EMPTY_JOURNAL, type Journal } from '@/domain/journal';
import { parseJson } from '@/domain/json';

import { succeeds } from '../succeeds';
import { pageNumber } from './layout';
import { type Survey } from './read-copies';

export type Salvage = { journal: Journal; unreadable: string[] };

/** A table's pages from both copies, oldest first, so that a row's latest state comes last. */
function pageTexts(surveys: Survey[], table: string): string[] {
  const pages: { number: number; text: string }[] = [];
  for (const { file, keys } of surveys) {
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
export function salvage(surveys: Survey[]): Salvage {
  const unreadable = new Set<string>();
  const tables = buildTables((name, empty) => {
    const schema = ROW_SCHEMAS[name];
    if (!schema) return empty;
    const rows = pageTexts(surveys, name)
      .flatMap(rowTexts)
      .flatMap((text) => {
        const row = schema.safeParse(parseJson(text));
        if (!row.success) unreadable.add(text);
        return row.success ? [row.data] : [];
      });
    return empty.withRows(rows);
  });
  const settings =
    settingsSchema.safeParse(surveys[0]?.root?.settings).data ??
    EMPTY_JOURNAL.settings;
  return {
    journal: { ...EMPTY_JOURNAL, ...tables, settings },
    unreadable: [...unreadable],
  };
}
