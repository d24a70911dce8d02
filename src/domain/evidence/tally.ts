import { type Journal } from '../journal/journal';
import {
  type Attempt,
  type Outcome,
  OUTCOMES,
  type Stat,
  STATS,
} from '../journal/model';
import { summarise } from '../journal/summarise';
import { formatNumber, plural } from '../words/labels';
import { isRated } from './evidence';

export type EvidenceFilter = { stat: Stat | null; outcome: Outcome | null };

export const ALL_EVIDENCE: EvidenceFilter = { stat: null, outcome: null };

export type Tally = {
  /** Attempts that answer "Did what you feared happen?" */
  answered: number;
  cameTrue: number;
  partly: number;
  /** Attempts with both ratings, over which the two sums run. */
  rated: number;
  fearSum: number;
  feltSum: number;
};

type Kind = Pick<Attempt, 'stat' | 'outcome'>;

/** A tally of attempts that share a stat and an outcome. Any filter is a sum of these. */
type Cell = Kind & Tally;

function cellOf(attempt: Attempt): Cell {
  const rated = isRated(attempt);
  return {
    stat: attempt.stat,
    outcome: attempt.outcome,
    answered: Number(attempt.fearCameTrue !== null),
    cameTrue: Number(attempt.fearCameTrue === 'yes'),
    partly: Number(attempt.fearCameTrue === 'partly'),
    rated: Number(rated),
    fearSum: rated ? attempt.fearLevel : 0,
    feltSum: rated ? attempt.actualDiscomfort : 0,
  };
}

function addTo(sum: Tally, part: Tally): Tally {
  sum.answered += part.answered;
  sum.cameTrue += part.cameTrue;
  sum.partly += part.partly;
  sum.rated += part.rated;
  sum.fearSum += part.fearSum;
  sum.feltSum += part.feltSum;
  return sum;
}

const total = (parts: Tally[]): Tally =>
  parts.reduce(addTo, {
    answered: 0,
    cameTrue: 0,
    partly: 0,
    rated: 0,
    fearSum: 0,
    feltSum: 0,
  });

function mergeCells(groups: Cell[][]): Cell[] {
  const merged: Cell[] = [];
  for (const cells of groups) {
    for (const cell of cells) {
      const place =
        STATS.indexOf(cell.stat) * OUTCOMES.length +
        OUTCOMES.indexOf(cell.outcome);
      const sum = merged[place];
      if (sum) addTo(sum, cell);
      else merged[place] = { ...cell };
    }
  }
  return merged.filter(Boolean);
}

const cellsOf = summarise(
  (page: readonly Attempt[]) => mergeCells([page.map(cellOf)]),
  mergeCells
);

export const matches =
  ({ stat, outcome }: EvidenceFilter) =>
  (kind: Kind): boolean =>
    (stat === null || kind.stat === stat) &&
    (outcome === null || kind.outcome === outcome);

export const tallyOf = (attempts: Attempt[]): Tally =>
  total(attempts.map(cellOf));

export const evidenceTally = (
  journal: Journal,
  filter: EvidenceFilter
): Tally => total(cellsOf(journal.attempts).filter(matches(filter)));

export function evidenceSentence(tally: Tally): string | null {
  if (tally.answered === 0) return null;
  const partly =
    tally.partly > 0 ? `, and partly ${formatNumber(tally.partly)}` : '';
  return `What you feared happened ${formatNumber(tally.cameTrue)} of ${plural(tally.answered, 'time')}${partly}.`;
}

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
