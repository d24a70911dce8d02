import { type Journal } from '../journal/journal';
import {
  type Attempt,
  type Outcome,
  OUTCOMES,
  type Stat,
  STATS,
} from '../journal/model';
import { summarise } from '../journal/summarise';
import { isRated } from './evidence';

export type EvidenceFilter = { stat: Stat | null; outcome: Outcome | null };

export const ALL_EVIDENCE: EvidenceFilter = { stat: null, outcome: null };

export type Tally = {
  attempts: number;
  /** Attempts that didn't happen. */
  backOuts: number;
  /** Attempts that answer "Did what you feared happen?" */
  answered: number;
  cameTrue: number;
  partly: number;
  /** Attempts with both ratings, over which the two sums run. */
  rated: number;
  fearSum: number;
  feltSum: number;
};

export const emptyTally = (): Tally => ({
  attempts: 0,
  backOuts: 0,
  answered: 0,
  cameTrue: 0,
  partly: 0,
  rated: 0,
  fearSum: 0,
  feltSum: 0,
});

/** Changes the tally in place, since it runs for every attempt of a long journal. */
export function addAttempt(tally: Tally, attempt: Attempt): Tally {
  const verdict = attempt.fearCameTrue;
  tally.attempts++;
  if (attempt.outcome === 'didnt_happen') tally.backOuts++;
  if (verdict !== null) tally.answered++;
  if (verdict === 'yes') tally.cameTrue++;
  if (verdict === 'partly') tally.partly++;
  if (isRated(attempt)) {
    tally.rated++;
    tally.fearSum += attempt.fearLevel;
    tally.feltSum += attempt.actualDiscomfort;
  }
  return tally;
}

function addTally(sum: Tally, part: Tally): Tally {
  sum.attempts += part.attempts;
  sum.backOuts += part.backOuts;
  sum.answered += part.answered;
  sum.cameTrue += part.cameTrue;
  sum.partly += part.partly;
  sum.rated += part.rated;
  sum.fearSum += part.fearSum;
  sum.feltSum += part.feltSum;
  return sum;
}

type Kind = Pick<Attempt, 'stat' | 'outcome'>;

/** A tally of attempts that share a stat and an outcome. Any filter is a sum of these. */
type Cell = Kind & Tally;

function intoCells<Item extends Kind>(
  groups: readonly (readonly Item[])[],
  add: (tally: Tally, item: Item) => Tally
): Cell[] {
  const cells: Cell[] = [];
  for (const items of groups) {
    for (const item of items) {
      const { stat, outcome } = item;
      const place =
        STATS.indexOf(stat) * OUTCOMES.length + OUTCOMES.indexOf(outcome);
      cells[place] ??= Object.assign(emptyTally(), { stat, outcome });
      add(cells[place], item);
    }
  }
  return cells.filter(Boolean);
}

const cellsOf = summarise(
  (page: readonly Attempt[]) => intoCells([page], addAttempt),
  (parts) => intoCells<Cell>(parts, addTally)
);

export const matches =
  ({ stat, outcome }: EvidenceFilter) =>
  (kind: Kind): boolean =>
    (stat === null || kind.stat === stat) &&
    (outcome === null || kind.outcome === outcome);

export const tallyOf = (attempts: readonly Attempt[]): Tally =>
  attempts.reduce(addAttempt, emptyTally());

export const evidenceTally = (
  journal: Journal,
  filter: EvidenceFilter
): Tally =>
  cellsOf(journal.attempts)
    .filter(matches(filter))
    .reduce(addTally, emptyTally());

export type Means = { fear: number; felt: number; gap: number };

/** To one decimal place. Null when no attempt has both ratings. */
export function meansOf({ rated, fearSum, feltSum }: Tally): Means | null {
  if (rated === 0) return null;
  const mean = (sum: number): number =>
    (Math.sign(sum) * Math.round((Math.abs(sum) * 10) / rated)) / 10;
  return {
    fear: mean(fearSum),
    felt: mean(feltSum),
    gap: mean(fearSum - feltSum),
  };
}

export const formatMean = (mean: number | undefined): string =>
  mean?.toFixed(1) ?? '–';
