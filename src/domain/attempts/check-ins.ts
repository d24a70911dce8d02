import { type LocalDate, shiftDays } from '../calendar/dates';
import { findAttempt } from '../evidence/evidence';
import { type CheckInForm } from '../journal/forms';
import {
  type Journal,
  type Moment,
  withDevice,
  withSettings,
} from '../journal/journal';
import { type Attempt } from '../journal/model';

export type CheckInStatus = 'pending' | 'done' | 'expired';

const HEAVY_RATING = 8;
const HEAVY_RUN = 3;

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

/** The attempts that can be checked in on today: newest day first, then highest fear. */
export const dueCheckIns = (journal: Journal, today: LocalDate): Attempt[] =>
  journal.attempts
    .range(oldestPendingDate(today), shiftDays(today, -1))
    .filter((attempt) => !journal.checkIns.get(attempt.id))
    .reverse()
    .sort((a, b) =>
      a.date === b.date
        ? (b.fearLevel ?? -1) - (a.fearLevel ?? -1)
        : a.date < b.date
          ? 1
          : -1
    );

/** Whether the attempt's check-in is due, or is saved and so can be corrected. */
export const canCheckIn = (
  journal: Journal,
  attempt: Attempt,
  today: LocalDate
): boolean =>
  journal.checkIns.get(attempt.id) !== undefined ||
  dueCheckIns(journal, today).includes(attempt);

/** Those that the app brings up by itself. One passed over is offered only on its own page. */
export const offeredCheckIns = (
  journal: Journal,
  today: LocalDate
): Attempt[] =>
  dueCheckIns(journal, today).filter(
    ({ id }) => !journal.device.passedOverIds.includes(id)
  );

/** Those that raise the banner: not after a check-in or "Not now", and not one that was only just logged. */
export function bannerCheckIns(
  journal: Journal,
  today: LocalDate,
  justLoggedIds: readonly string[]
): Attempt[] {
  if (journal.device.checkInPutOffOn === today) return [];
  return offeredCheckIns(journal, today).filter(
    (attempt) => !justLoggedIds.includes(attempt.id)
  );
}

export const putOffCheckIns = (journal: Journal, today: LocalDate): Journal =>
  withDevice(journal, { checkInPutOffOn: today });

export function passOverCheckIn(
  journal: Journal,
  attemptId: string,
  today: LocalDate
): Journal {
  const ids = [...journal.device.passedOverIds, attemptId];
  return withDevice(journal, {
    passedOverIds: dueCheckIns(journal, today)
      .map(({ id }) => id)
      .filter((id) => ids.includes(id)),
  });
}

/** Whether the latest three check-ins are all heavy, and about three different days. */
function staysHeavy(journal: Journal): boolean {
  const all = journal.checkIns.rows();
  const lastLighter = all.reduce(
    (last, { rating, createdAt }) =>
      rating < HEAVY_RATING && createdAt > last ? createdAt : last,
    ''
  );
  const days = all
    .filter(({ createdAt }) => createdAt > lastLighter)
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1))
    .slice(-HEAVY_RUN)
    .flatMap(({ attemptId }) => findAttempt(journal, attemptId)?.date ?? []);
  return new Set(days).size === HEAVY_RUN;
}

/** An attempt has one check-in: a second save corrects it. */
export function checkIn(
  journal: Journal,
  { attemptId, form }: { attemptId: string; form: CheckInForm },
  { at, today, newId }: Moment
): Journal {
  const earlier = journal.checkIns.get(attemptId);
  const row = {
    ...(earlier ?? { id: newId(), attemptId, createdAt: at }),
    ...form,
  };
  const saved = {
    ...(earlier ? journal : putOffCheckIns(journal, today)),
    checkIns: journal.checkIns.put(row),
  };
  const isTimeToSay =
    !journal.settings.toldOfSupport &&
    form.rating >= HEAVY_RATING &&
    staysHeavy(saved);
  return isTimeToSay ? withSettings(saved, { toldOfSupport: true }) : saved;
}
