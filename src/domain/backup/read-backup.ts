import { type Instant } from '../dates';
import {
  buildTables,
  type Rows,
  SCHEMA_VERSION,
  type TableName,
  type Tables,
} from '../journal';
import { isRecord } from '../json';
import { type Settings } from '../model';
import { type Table } from '../table';
import { readJson } from './read-json';
import { nameRow, Refusal, refuseValue } from './refusal';
import {
  BACKUP_TABLES,
  headSchema,
  ROW_SCHEMAS,
  settingsSchema,
} from './schema';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

export type Backup = {
  exportedAt: Instant;
  settings: Settings;
  tables: Tables;
};

export type BackupReading =
  | { status: 'valid'; backup: Backup }
  | { status: 'invalid'; cause: string }
  | { status: 'newer' };

export const TOO_LARGE: BackupReading = {
  status: 'invalid',
  cause: 'It is over the limit of 50 MB.',
};

function readTable<Name extends TableName>(
  file: Record<string, unknown>,
  name: Name,
  empty: Table<Rows[Name]>
): Table<Rows[Name]> {
  const schema = ROW_SCHEMAS[name];
  if (!schema) return empty;
  const values = file[name];
  if (!Array.isArray(values)) throw new Refusal(`It has no “${name}” list.`);

  const ids = new Set<string>();
  const keys = new Set<string>();
  const rows = values.map((value: unknown, index) => {
    const result = schema.safeParse(value);
    if (!result.success) throw refuseValue(nameRow(name, index), result.error);
    const row = result.data;
    const key = empty.keyOf(row);
    ids.add('id' in row ? row.id : key);
    keys.add(key);
    if (ids.size <= index || keys.size <= index) {
      throw new Refusal(`${nameRow(name, index)} repeats an earlier id.`);
    }
    return row;
  });
  return empty.withRows(rows);
}

function readFile(file: unknown): BackupReading {
  if (!isRecord(file) || !BACKUP_TABLES.some((name) => name in file)) {
    throw new Refusal("It wasn't made by Daresay.");
  }
  if (Number(file.schemaVersion) > SCHEMA_VERSION) return { status: 'newer' };

  const head = headSchema.safeParse(file);
  if (!head.success) throw refuseValue('The file', head.error);
  const settings = settingsSchema.safeParse(file.settings);
  if (!settings.success) throw refuseValue('Settings', settings.error);

  const tables = buildTables((name, empty) => readTable(file, name, empty));
  return {
    status: 'valid',
    backup: {
      exportedAt: head.data.exportedAt,
      settings: settings.data,
      tables,
    },
  };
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
