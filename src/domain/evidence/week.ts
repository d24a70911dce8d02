import { type LocalDate, mondayOf, shiftDays } from '../calendar/dates';
import { type Journal } from '../journal/journal';
import { type Attempt, type Outcome } from '../journal/model';
import { fearGap, happened, HARD_RATING, wentWorse } from './evidence';
import { type Means, meansOf, type Tally, tallyOf } from './tally';

export type Week = {
  monday: LocalDate;
  attempts: Attempt[];
  yeses: number;
  noes: number;
  mixed: number;
  tally: Tally;
  means: Means | null;
  /** Whether it felt hard on average, or most of its attempts still looked hard at their check-ins. */
  wasHard: boolean;
  best: Attempt | undefined;
};

/** The latest of the attempts that score highest. Null is no score. */
function highest(
  attempts: Attempt[],
  score: (attempt: Attempt) => number | null
): Attempt | undefined {
  return attempts
    .filter((attempt) => score(attempt) !== null)
    .sort((a, b) => score(a)! - score(b)!)
    .at(-1);
}

const stillLookedHard = (journal: Journal, attempt: Attempt): boolean =>
  (journal.checkIns.get(attempt.id)?.rating ?? 0) >= HARD_RATING;

const hurt = (journal: Journal, attempt: Attempt): boolean =>
  wentWorse(attempt) ||
  attempt.fearCameTrue === 'yes' ||
  stillLookedHard(journal, attempt);

function bestMoment(
  journal: Journal,
  attempts: Attempt[]
): Attempt | undefined {
  const fair = attempts.filter(
    (attempt) => happened(attempt) && !hurt(journal, attempt)
  );
  return (
    highest(fair, (attempt) => fearGap(attempt) || null) ??
    highest(fair, (attempt) => attempt.fearLevel)
  );
}

/** The week, Monday to Sunday, that holds the date. */
export function weekOf(journal: Journal, date: LocalDate): Week {
  const monday = mondayOf(date);
  const attempts = journal.attempts.range(monday, shiftDays(monday, 6));
  const count = (outcome: Outcome): number =>
    attempts.filter((attempt) => attempt.outcome === outcome).length;
  const tally = tallyOf(attempts);
  const means = meansOf(tally);
  const made = attempts.filter(happened);
  const lingering = made.filter((each) => stillLookedHard(journal, each));
  return {
    monday,
    attempts,
    yeses: count('yes'),
    noes: count('no'),
    mixed: count('mixed'),
    tally,
    means,
    wasHard:
      (means?.felt ?? 0) >= HARD_RATING || 2 * lingering.length > made.length,
    best: bestMoment(journal, attempts),
  };
}

/** This week, or, until it has an attempt, last week if that had one. */
export function weekToLookBackOn(journal: Journal, today: LocalDate): Week {
  const thisWeek = weekOf(journal, today);
  if (thisWeek.attempts.length > 0) return thisWeek;
  const lastWeek = weekOf(journal, shiftDays(today, -7));
  return lastWeek.attempts.length > 0 ? lastWeek : thisWeek;
}
