import { type Instant, type LocalDate } from '../calendar/dates';
import { type PackId } from '../purchases/products';
import {
  type DeviceState,
  type JournalEntry,
  type Rehearsal,
  type Rows,
  type Settings,
  type TableName,
} from './model';
import { Table } from './table';

export type Tables = { [Name in TableName]: Table<Rows[Name]> };

/** All that a person has stored. */
export type Journal = Tables & { settings: Settings; device: DeviceState };

/** The journal as it stands on one day, with the packs owned. */
export type JournalState = {
  journal: Journal;
  today: LocalDate;
  packs: readonly PackId[];
};

/** When a change happens, and where its ids come from. */
export type Moment = { at: Instant; today: LocalDate; newId: () => string };

const byAge = (row: { createdAt: Instant; id: string }): string =>
  `${row.createdAt} ${row.id}`;

// Stored pages are in the order of these keys: changing one needs a migration.
const EMPTY_TABLES: Tables = {
  quests: new Table((row) => row.id),
  hiddenQuests: new Table((row) => row.questId),
  attempts: new Table((row) => `${row.date} ${byAge(row)}`),
  predictions: new Table((row) => `${row.createdAt} ${row.questId}`),
  checkIns: new Table((row) => row.attemptId),
  rehearsals: new Table<Rehearsal>(byAge),
  skips: new Table((row) => `${row.date} ${row.questId}`),
  journalEntries: new Table<JournalEntry>(byAge),
  stamps: new Table((row) => row.date),
  achievements: new Table((row) => row.id),
  receipts: new Table((row) => row.id),
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

/** Makes every table by filling its empty one. */
export function buildTables(
  fill: <Name extends TableName>(
    name: Name,
    empty: Table<Rows[Name]>
  ) => Table<Rows[Name]>
): Tables {
  const entry = <Name extends TableName>(name: Name): [Name, unknown] => [
    name,
    fill(name, EMPTY_TABLES[name]),
  ];
  return Object.fromEntries(TABLE_NAMES.map(entry)) as Tables;
}

export const withSettings = (
  journal: Journal,
  change: Partial<Settings>
): Journal => ({ ...journal, settings: { ...journal.settings, ...change } });

export const withDevice = (
  journal: Journal,
  change: Partial<DeviceState>
): Journal => ({ ...journal, device: { ...journal.device, ...change } });
