import { recordAttempt } from '../attempts/record-attempt';
import { findAttempt } from '../evidence/evidence';
import {
  type Journal,
  type JournalState,
  type Tables,
} from '../journal/journal';
import { type Attempt } from '../journal/model';
import { clearCurrent, currentQuest } from '../quests/current-quest';
import { type Backup } from './read-backup';

/** Gives back the stamp of any day that has an attempt and has lost it. */
export function stampEveryAttempt(tables: Tables): Tables {
  const stamped = new Set(tables.stamps.rows().map(({ date }) => date));
  let { stamps } = tables;
  for (const { id, date } of tables.attempts.rows()) {
    if (!stamped.has(date)) stamps = stamps.put({ date, firstAttemptId: id });
    stamped.add(date);
  }
  return { ...tables, stamps };
}

const tapsSince = (before: Journal['receipts'], journal: Journal): Attempt[] =>
  journal.receipts
    .rows()
    .filter(({ id }) => !before.get(id))
    .flatMap(({ id }) => findAttempt(journal, id) ?? []);

/**
 * The backup's journal, with what belongs to this phone carried over, and the
 * watch taps that have arrived since the import began, unseen behind the question.
 */
export function restoreBackup(
  { journal, packs }: JournalState,
  { settings, tables }: Backup,
  receiptsBefore: Journal['receipts']
): Journal {
  const restored: Journal = {
    ...tables,
    receipts: journal.receipts,
    settings: { ...settings, onboarded: true },
    device: {
      ...journal.device,
      dayList: null,
      checkInPutOffOn: null,
      liveUntil: null,
    },
  };
  const available =
    settings.currentQuestId && !currentQuest({ journal: restored, packs })
      ? clearCurrent(restored, settings.currentQuestId)
      : restored;
  return tapsSince(receiptsBefore, journal)
    .filter(({ id }) => !findAttempt(available, id))
    .reduce((each, tap) => recordAttempt(each, tap), available);
}
