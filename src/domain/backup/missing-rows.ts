import { type TableName } from '../journal/model';
import { plural } from '../words/labels';

/** How many rows of each table a rescue is known to lack. */
export type MissingRows = Partial<Record<TableName, number>>;

const NAMES: [TableName, string, string?][] = [
  ['attempts', 'attempt'],
  ['journalEntries', 'journal entry', 'journal entries'],
  ['checkIns', 'check-in'],
  ['predictions', 'prediction'],
  ['rehearsals', 'rehearsal'],
  ['quests', 'quest'],
  ['stamps', 'stamp'],
  ['achievements', 'achievement'],
];

export function describeMissing(missing: MissingRows): string {
  const parts = NAMES.flatMap(([table, one, many]) => {
    const count = missing[table];
    return count ? [plural(count, one, many)] : [];
  });
  const last = parts.pop();
  if (!last) return 'Some of it may be missing or wrong.';
  const list = parts.length > 0 ? `${parts.join(', ')} and ${last}` : last;
  return `${list} couldn't be read.`;
}
