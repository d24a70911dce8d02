import { type PackId } from '@/services/billing/billing';

import { type Instant, type LocalDate } from './dates';
import {
  type Achievement,
  type Attempt,
  type CheckIn,
  type Device,
  type JournalEntry,
  type Prediction,
  type Quest,
  type Receipt,
  type Rehearsal,
  type Settings,
  type Skip,
  type Stamp,
} from './model';
import { Table } from './table';

/** The version of both the stored journal and the backup file. */
export const SCHEMA_VERSION = 1;

export type Rows = {
  quests: Quest;
  attempts: Attempt;
  predictions: Prediction;
  checkIns: CheckIn;
  rehearsals: Rehearsal;
  skips: Skip;
  journalEntries: JournalEntry;
  stamps: Stamp;
  achievements: Achievement;
  receipts: Receipt;
};

export type TableName = keyof Rows;
export type Tables = { [Name in TableName]: Table<Rows[Name]> };

/** All that a person has stored. */
export type Journal = Tables & { settings: Settings; device: Device };

/** The journal as it stands on one day, with the packs owned. */
export type Present = {
  journal: Journal;
  today: LocalDate;
  packs: readonly PackId[];
};

/** When a change happens, and where its ids come from. */
export type Moment = { at: Instant; today: LocalDate; newId: () => string };

const byId = (row: { id: string }): string => row.id;
const byAge = (row: { createdAt: Instant; id: string }): string =>
  `${row.createdAt} ${row.id}`;

// Stored pages are in the order of these keys: changing one needs a migration.
const EMPTY_TABLES: Tables = {
  quests: new Table<Quest>(byId),
  attempts: new Table((row) => `${row.date} ${byAge(row)}`),
  predictions: new Table((row) => `${row.createdAt} ${row.questId}`),
  checkIns: new Table((row) => row.attemptId),
  rehearsals: new Table<Rehearsal>(byAge),
  skips: new Table((row) => `${row.date} ${row.questId}`),
  journalEntries: new Table<JournalEntry>(byAge),
  stamps: new Table((row) => row.date),
  achievements: new Table<Achievement>(byId),
  receipts: new Table<Receipt>(byId),
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

export const EMPTY_JOURNAL: Journal = {
  ...EMPTY_TABLES,
  settings: {
    difficulty: 2,
    reminderTime: null,
    currentQuestId: null,
    currentQuestSetAt: null,
    hapticsOn: true,
    onboarded: false,
  },
  device: {
    dayList: null,
    checkInPutOffOn: null,
    lastExportOn: null,
    liveUntil: null,
    toldOfLockScreen: false,
    erasedAt: null,
  },
};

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
  change: Partial<Device>
): Journal => ({ ...journal, device: { ...journal.device, ...change } });
