import { type LocalDate, shiftDays } from '../calendar/dates';
import { type CheckInForm } from '../journal/forms';
import { type Journal, type Moment } from '../journal/journal';
import { type Attempt } from '../journal/model';

export type CheckInStatus = 'pending' | 'done' | 'expired';

const oldestPendingDate = (today: LocalDate): LocalDate => shiftDays(today, -7);

/** An attempt whose next day has not come yet counts as pending here. */
export function checkInStatusOn(
  journal: Journal,
  today: LocalDate
): (attempt: Attempt) => CheckInStatus {
  const oldest = oldestPendingDate(today);
  return (attempt) => {
    if (journal.checkIns.get(attempt.id)) return 'done';
    return attempt.date < oldest ? 'expired' : 'pending';
  };
}

/** The attempts that can be checked in on today, newest first. */
export const dueCheckIns = (journal: Journal, today: LocalDate): Attempt[] =>
  journal.attempts
    .range(oldestPendingDate(today), shiftDays(today, -1))
    .filter((attempt) => !journal.checkIns.get(attempt.id))
    .reverse();

/** Those that raise the banner: not after "Not now", and not one that was only just logged. */
export function bannerCheckIns(
  journal: Journal,
  today: LocalDate,
  justLoggedIds: readonly string[]
): Attempt[] {
  if (journal.device.checkInPutOffOn === today) return [];
  return dueCheckIns(journal, today).filter(
    (attempt) => !justLoggedIds.includes(attempt.id)
  );
}

export function checkIn(
  journal: Journal,
  { attemptId, form }: { attemptId: string; form: CheckInForm },
  { at, newId }: Moment
): Journal {
  if (journal.checkIns.get(attemptId)) return journal;
  const row = { id: newId(), attemptId, ...form, createdAt: at };
  return { ...journal, checkIns: journal.checkIns.put(row) };
}
