import { isRecord } from './json';

/** Settings, device state and a list of rows for each table, of any format and not yet checked. */
export type RawJournal = Record<string, unknown>;

type RawRow = Record<string, unknown>;

/** Changes or drops each row of a table. What is malformed stays, for an import to name. */
const mapRows = (rows: unknown, change: (row: RawRow) => RawRow[]): unknown =>
  Array.isArray(rows)
    ? rows.flatMap((row: unknown) => (isRecord(row) ? change(row) : [row]))
    : rows;

/** Adds hidden quests, and takes away the words that format 1 kept of deleted quests. */
function toFormat2(journal: RawJournal): RawJournal {
  const deletedIds = new Set<unknown>();
  const quests = mapRows(journal.quests, (quest) => {
    if (!quest.deletedAt) return [quest];
    deletedIds.add(quest.id);
    return [{ ...quest, instructions: '', opener: null, commonFears: [] }];
  });
  const rehearsals = mapRows(journal.rehearsals, (rehearsal) =>
    deletedIds.has(rehearsal.questId) ? [] : [rehearsal]
  );
  return { hiddenQuests: [], ...journal, quests, rehearsals };
}

/**
 * Step n takes format n to format n + 1. A released step never changes. It need
 * not mention a new field, which gets its default from the schema afterwards.
 * It must leave later formats as they are, since a rescue may not know the format.
 */
const MIGRATIONS: readonly ((journal: RawJournal) => RawJournal)[] = [
  toFormat2,
];

/** The format of both the stored journal and the backup file. */
export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Opening, import and rescue all bring an older journal through here. */
export const migrate = (journal: RawJournal, version: number): RawJournal =>
  MIGRATIONS.slice(version - 1).reduce((each, step) => step(each), journal);
