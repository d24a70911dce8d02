import { checkInStatusOn } from '../check-ins';
import { type Journal, type Moment, SCHEMA_VERSION } from '../journal';
import { statTotals } from '../totals';
import { BACKUP_TABLES } from './schema';

/** `unreadable` is damaged text from a rescue: no import reads it, but a person can. */
export function writeBackup(
  journal: Journal,
  { at, today }: Pick<Moment, 'at' | 'today'>,
  unreadable?: string[]
): string {
  const statusOf = checkInStatusOn(journal, today);
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: at,
    settings: { ...journal.settings, schemaVersion: SCHEMA_VERSION },
    ...Object.fromEntries(
      BACKUP_TABLES.map((name) => [name, journal[name].rows()])
    ),
    attempts: journal.attempts
      .rows()
      // The status goes first: a key added after a spread makes a slower object.
      .map((attempt) => ({ checkInStatus: statusOf(attempt), ...attempt })),
    statTotals: statTotals(journal),
    unreadable,
  });
}
