import {
  dateOf,
  type LocalDate,
  shiftDays,
  type WallClock,
} from '../calendar/dates';
import { type AttemptFormInput } from '../journal/forms';
import { type Journal } from '../journal/journal';
import { type Attempt, type Prediction } from '../journal/model';

const DAYS_BACK = 7;

type DayFields = Pick<AttemptFormInput, 'date' | 'answeredOn'>;

const recentDays = (today: LocalDate): LocalDate[] =>
  Array.from({ length: DAYS_BACK + 1 }, (_, back) => shiftDays(today, -back));

const newestFirst = (days: LocalDate[]): LocalDate[] =>
  [...new Set(days)].sort().reverse();

/** The days that a new attempt can count for. */
export function daysOnOffer(
  today: LocalDate,
  { date, answeredOn }: DayFields,
  prediction?: Prediction
): LocalDate[] {
  const known = [date, answeredOn, prediction?.date ?? null].filter(
    (day) => day !== null
  );
  // Travel can put a day of the form one ahead of today. Only a wrong clock puts it further.
  const latest = shiftDays(today, 1);
  return newestFirst([
    ...recentDays(today),
    ...known.filter((day) => day <= latest),
  ]);
}

/**
 * The form's day once its outcome is first chosen. A stamp is permanent, so with
 * a prediction from another day there is no default, and Save asks.
 */
export function settleDay(
  today: LocalDate,
  chosen: LocalDate | null,
  prediction?: Prediction
): DayFields {
  const isPlain = !prediction || prediction.date === today;
  return { answeredOn: today, date: chosen ?? (isPlain ? today : null) };
}

/** The days that an edit can give an attempt: its own, or a recent one before its check-in. */
export function daysToMoveTo(
  {
    journal,
    today,
    wallClock,
  }: { journal: Journal; today: LocalDate; wallClock: WallClock },
  attempt: Attempt
): LocalDate[] {
  const checkIn = journal.checkIns.get(attempt.id);
  const checkedInOn = checkIn && dateOf(checkIn.createdAt, wallClock);
  return newestFirst([
    attempt.date,
    ...recentDays(today).filter((day) => !checkedInOn || day < checkedInOn),
  ]);
}
