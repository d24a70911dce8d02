import { type LocalDate } from './dates';
import { type Journal } from './journal';
import { formatNumber, plural } from './labels';
import { type Attempt, type Outcome, type Stat } from './model';
import { summarise } from './summarise';
import { type Page, type Table } from './table';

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

export type RatedAttempt = Attempt & {
  fearLevel: number;
  actualDiscomfort: number;
};

const NOTHING: Tally = {
  answered: 0,
  cameTrue: 0,
  partly: 0,
  rated: 0,
  fearSum: 0,
  feltSum: 0,
};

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

export function tallyOf(attempts: readonly Attempt[]): Tally {
  const tally = { ...NOTHING };
  for (const attempt of attempts) {
    if (attempt.fearCameTrue !== null) tally.answered++;
    if (attempt.fearCameTrue === 'yes') tally.cameTrue++;
    if (attempt.fearCameTrue === 'partly') tally.partly++;
    if (isRated(attempt)) {
      tally.rated++;
      tally.fearSum += attempt.fearLevel;
      tally.feltSum += attempt.actualDiscomfort;
    }
  }
  return tally;
}

function addTallies(parts: Tally[]): Tally {
  const sum = { ...NOTHING };
  for (const name of Object.keys(sum) as (keyof Tally)[]) {
    for (const part of parts) sum[name] += part[name];
  }
  return sum;
}

export const matches =
  ({ stat, outcome }: EvidenceFilter) =>
  (attempt: Attempt): boolean =>
    (stat === null || attempt.stat === stat) &&
    (outcome === null || attempt.outcome === outcome);

const talliesByFilter = new Map<string, (table: Table<Attempt>) => Tally>();

export function evidenceTally(journal: Journal, filter: EvidenceFilter): Tally {
  const key = `${filter.stat} ${filter.outcome}`;
  const tally =
    talliesByFilter.get(key) ??
    summarise(
      (page: Page<Attempt>) => tallyOf(page.filter(matches(filter))),
      addTallies
    );
  talliesByFilter.set(key, tally);
  return tally(journal.attempts);
}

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

export const findAttempt = (
  journal: Journal,
  id: string | null
): Attempt | undefined =>
  id === null
    ? undefined
    : journal.attempts.findLast((attempt) => attempt.id === id);

/** Oldest first. */
export const attemptsAtQuest = (journal: Journal, questId: string): Attempt[] =>
  journal.attempts.latest((attempt) => attempt.questId === questId).reverse();

export const lastFear = (
  journal: Journal,
  questId: string
): string | undefined =>
  journal.attempts.findLast(
    (attempt) => attempt.questId === questId && attempt.fearText !== ''
  )?.fearText;

/** Whether the ask was really made on that day. */
export const triedOn = (
  journal: Journal,
  questId: string,
  date: LocalDate
): boolean =>
  journal.attempts
    .range(date)
    .some((attempt) => attempt.questId === questId && happened(attempt));
