import {
  formatDate,
  type LocalDate,
  mondayOf,
  shiftDays,
} from '../calendar/dates';
import { type Journal } from '../journal/journal';
import { isRated } from './evidence';
import { formatMean, type Means, meansOf, tallyOf } from './tally';
import { type Finding } from './tally-words';

const MOST_WEEKS = 12;

/** A week's attempts that have both ratings. */
export type TrendWeek = Means & {
  monday: LocalDate;
  rated: number;
  difficultySum: number;
};

/** The last 12 weeks with rated attempts, up to this one, oldest first. No earlier attempt is read. */
export function trendWeeks(
  { attempts }: Journal,
  today: LocalDate
): TrendWeek[] {
  const weeks: TrendWeek[] = [];
  let monday = shiftDays(mondayOf(today), 7);
  while (weeks.length < MOST_WEEKS) {
    const last = attempts.findLast(
      (attempt) => attempt.date < monday && isRated(attempt)
    );
    if (!last) break;
    monday = mondayOf(last.date);
    const rated = attempts.range(monday, last.date).filter(isRated);
    weeks.unshift({
      ...meansOf(tallyOf(rated))!,
      monday,
      rated: rated.length,
      difficultySum: rated.reduce((sum, each) => sum + each.difficulty, 0),
    });
  }
  return weeks;
}

function describeDifficulty(first: TrendWeek, last: TrendWeek): string {
  // The difference of the two means, kept in whole numbers so that exactly a half counts.
  const rise =
    last.difficultySum * first.rated - first.difficultySum * last.rated;
  if (2 * Math.abs(rise) < first.rated * last.rated) return '';
  return `, on ${rise > 0 ? 'harder' : 'easier'} quests`;
}

function describeFear(fears: number[]): string {
  const [from, to] = [fears[0], fears.at(-1)].map(formatMean);
  if (from !== to) return `went from ${from} to ${to}`;
  return new Set(fears).size === 1
    ? `held at ${to}`
    : `moved about and came back to ${to}`;
}

/** Compares the first and latest weeks with two or more rated attempts. Null until there are two such weeks. */
export function describeTrend(weeks: TrendWeek[]): Finding | null {
  const [first, ...later] = weeks.filter((week) => week.rated >= 2);
  const last = later.at(-1);
  if (!first || !last) return null;

  const span = weeks.slice(weeks.indexOf(first), weeks.indexOf(last) + 1);
  const asides = [
    span.length < weeks.length &&
      `That compares the weeks of ${formatDate(first.monday, 'short')} and ${formatDate(last.monday, 'short')}.`,
    last.fear > first.fear && 'You kept going all the same.',
  ];
  return {
    headline: `Your fear ${describeFear(span.map((week) => week.fear))}${describeDifficulty(first, last)}.`,
    detail: asides.filter(Boolean).join(' ') || undefined,
  };
}
