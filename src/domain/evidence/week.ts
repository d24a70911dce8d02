import { type LocalDate, mondayOf, shiftDays } from '../calendar/dates';
import { type Journal } from '../journal/journal';
import { type Attempt } from '../journal/model';
import { fearGap, happened, wentWorse } from './evidence';
import { meansOf, tallyOf } from './tally';

export type Week = {
  attempts: Attempt[];
  yeses: number;
  meanGap: number | undefined;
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

function bestMoment(attempts: Attempt[]): Attempt | undefined {
  const fair = attempts.filter((each) => happened(each) && !wentWorse(each));
  return (
    highest(fair, (attempt) => fearGap(attempt) || null) ??
    highest(fair, (attempt) => attempt.fearLevel)
  );
}

/** The week, Monday to Sunday, that holds the date. */
export function weekOf(journal: Journal, date: LocalDate): Week {
  const monday = mondayOf(date);
  const attempts = journal.attempts.range(monday, shiftDays(monday, 6));
  return {
    attempts,
    yeses: attempts.filter((attempt) => attempt.outcome === 'yes').length,
    meanGap: meansOf(tallyOf(attempts))?.gap,
    best: bestMoment(attempts),
  };
}
