import { type LocalDate } from '../calendar/dates';
import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';

export type RatedAttempt = Attempt & {
  fearLevel: number;
  actualDiscomfort: number;
};

/** From here up, a rating says that it is still hard. */
export const HARD_RATING = 7;
/** Up to here, it says that it was light. */
export const LIGHT_RATING = 3;

export const happened = (attempt: Pick<Attempt, 'outcome'>): boolean =>
  attempt.outcome !== 'didnt_happen';

export const isRated = (attempt: Attempt): attempt is RatedAttempt =>
  attempt.fearLevel !== null && attempt.actualDiscomfort !== null;

/** How much easier it was than feared. Null without both ratings. */
export const fearGap = (attempt: Attempt): number | null =>
  isRated(attempt) ? attempt.fearLevel - attempt.actualDiscomfort : null;

export const gapWord = (gap: number): string =>
  gap > 0 ? 'easier' : gap < 0 ? 'harder' : 'same';

export const wentWorse = (attempt: Attempt): boolean =>
  (fearGap(attempt) ?? 0) < 0;

export const findAttempt = (
  journal: Journal,
  id: string | null
): Attempt | undefined =>
  id === null
    ? undefined
    : journal.attempts.findLast((attempt) => attempt.id === id);

/** Whether the ask was really made on that day. */
export const triedOn = (
  journal: Journal,
  questId: string,
  date: LocalDate
): boolean =>
  journal.attempts
    .range(date)
    .some((attempt) => attempt.questId === questId && happened(attempt));
