import { checkInStatusOn } from '../attempts/check-ins';
import { type Journal, type Moment } from '../journal/journal';
import { SCHEMA_VERSION } from '../journal/migrations';
import { statTotals } from '../rewards/totals';
import { questXp } from '../rewards/xp';
import { BACKUP_TABLES } from './backup-tables';
import { type Backup } from './read-backup';

/** What a file from the recovery screen adds. */
type Rescue = {
  /** Damaged text: no import reads it, but a person can. */
  unreadable?: string[];
  missing?: Backup['missing'];
};

export function writeBackup(
  journal: Journal,
  { at, today }: Pick<Moment, 'at' | 'today'>,
  rescue?: Rescue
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
      // These go first: a key added after a spread makes a slower object.
      .map((attempt) => ({
        checkInStatus: statusOf(attempt),
        xpAwarded: questXp(attempt),
        ...attempt,
      })),
    statTotals: statTotals(journal),
    ...rescue,
  });
}
