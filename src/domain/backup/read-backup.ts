import { z } from 'zod';

import { type Instant } from '../calendar/dates';
import { field } from '../journal/fields';
import { buildTables, type Tables } from '../journal/journal';
import { isRecord } from '../journal/json';
import { migrate, SCHEMA_VERSION } from '../journal/migrations';
import { type Rows, type Settings, type TableName } from '../journal/model';
import { settingsSchema } from '../journal/schema';
import { type Table } from '../journal/table';
import { BACKUP_ROWS, BACKUP_TABLES } from './backup-tables';
import { readJson } from './read-json';
import { nameRow, Refusal, refuseValue } from './refusal';

const headSchema = z.object({
  schemaVersion: z.int().min(1),
  exportedAt: field.instant,
});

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
  const schema = BACKUP_ROWS[name];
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
  const raw = migrate(file, head.data.schemaVersion);
  const settings = settingsSchema.safeParse(raw.settings);
  if (!settings.success) throw refuseValue('Settings', settings.error);

  const tables = buildTables((name, empty) => readTable(raw, name, empty));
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
