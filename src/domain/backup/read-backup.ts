import { z } from 'zod';

import { type Instant } from '../calendar/dates';
import { field } from '../journal/fields';
import { buildTables, TABLE_NAMES, type Tables } from '../journal/journal';
import { isRecord } from '../journal/json';
import { migrate, SCHEMA_VERSION } from '../journal/migrations';
import { type Rows, type Settings, type TableName } from '../journal/model';
import { settingsSchema } from '../journal/schema';
import { type Table } from '../journal/table';
import { BACKUP_ROWS, BACKUP_TABLES } from './backup-tables';
import { type MissingRows } from './missing-rows';
import { readJson } from './read-json';
import { nameRow, Refusal, refuseValue } from './refusal';

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const headSchema = z.object({
  exportedAt: field.instant,
  // Only a note, so a bad one is no reason to refuse a journal.
  missing: z
    .partialRecord(z.enum(TABLE_NAMES), z.int().min(1))
    .optional()
    .catch(undefined),
});

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

export type Backup = {
  exportedAt: Instant;
  settings: Settings;
  tables: Tables;
  /** In a file rescued from a damaged journal: the rows known to be lost. */
  missing?: MissingRows;
};

export type BackupReading =
  | { status: 'valid'; backup: Backup }
  | { status: 'invalid'; cause: string }
  | { status: 'newer' };

export const TOO_LARGE: BackupReading = {
  status: 'invalid',
  cause: 'It is over the limit of 50 MB.',
};

function read<Value>(
  where: string,
  schema: z.ZodType<Value>,
  value: unknown
): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw refuseValue(where, schema, value);
  return result.data;
}

function refuseRepeat(name: TableName, keys: string[], what: string): Refusal {
  const seen = new Set<string>();
  const index = keys.findIndex((key, i) => seen.add(key).size === i);
  return new Refusal(`${nameRow(name, index)} repeats an earlier ${what}.`);
}

function readTable<Name extends TableName>(
  file: Record<string, unknown>,
  name: Name,
  empty: Table<Rows[Name]>
): Table<Rows[Name]> {
  const schema = BACKUP_ROWS[name];
  if (!schema) return empty;
  const values = file[name];
  if (!Array.isArray(values)) throw new Refusal(`It has no “${name}” list.`);

  // One flat function for a row, where walking the schema costs several calls for each field.
  const compiled = z.compile(schema);
  const ids: string[] = [];
  const rows = values.map((value: unknown, index) => {
    const { data: row } = compiled.safeParse(value);
    if (!row) throw refuseValue(nameRow(name, index), schema, value);
    if ('id' in row) ids.push(row.id);
    return row;
  });
  if (new Set(ids).size < ids.length) throw refuseRepeat(name, ids, 'id');

  const table = empty.withRows(rows);
  if (table.size < rows.length) {
    throw refuseRepeat(name, rows.map(empty.keyOf), 'one');
  }
  return table;
}

/** Other apps have a `schemaVersion` too, and some of these tables, but not most of them. */
const isFromDaresay = (file: unknown): file is Record<string, unknown> =>
  isRecord(file) &&
  BACKUP_TABLES.filter((name) => name in file).length >
    BACKUP_TABLES.length / 2;

function readFile(file: unknown): BackupReading {
  if (!isFromDaresay(file)) throw new Refusal("It wasn't made by Daresay.");
  const { schemaVersion } = read('The file', versionSchema, file);
  if (schemaVersion > SCHEMA_VERSION) return { status: 'newer' };

  const head = read('The file', headSchema, file);
  const raw = migrate(file, schemaVersion);
  const settings = read('Settings', settingsSchema, raw.settings);
  const tables = buildTables((name, empty) => readTable(raw, name, empty));
  return { status: 'valid', backup: { ...head, settings, tables } };
}

/** Checks the whole file, and names the first thing wrong with it. */
export function readBackup(bytes: Uint8Array): BackupReading {
  try {
    return readFile(readJson(bytes));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: 'invalid', cause: error.message };
  }
}
