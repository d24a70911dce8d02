import {
  firstOfMonth,
  type LocalDate,
  mondayOf,
  shiftDays,
  shiftMonths,
} from '../calendar/dates';
import { type Table } from '../journal/table';

export type Period = {
  startOf: (date: LocalDate) => LocalDate;
  shift: (start: LocalDate, by: number) => LocalDate;
};

export const WEEKS: Period = {
  startOf: mondayOf,
  shift: (monday, by) => shiftDays(monday, 7 * by),
};

export const MONTHS: Period = { startOf: firstOfMonth, shift: shiftMonths };

const MOST_STEPS_ACROSS_A_GAP = 12;

type Place = { period: Period; start: LocalDate; today: LocalDate };

/**
 * Where a pager's arrows lead, in a table that is sorted by date. They go one
 * period at a time, as far as there are rows or today. They leap empty periods
 * that are still to come, and gaps as long as a wrongly set clock leaves.
 */
export function neighbours<Row extends { date: LocalDate }>(
  { pages }: Table<Row>,
  { period, start, today }: Place
): { previous: LocalDate | undefined; next: LocalDate | undefined } {
  const end = period.shift(start, 1);
  const isEarlier = (row: Row): boolean => row.date < start;
  const isLater = (row: Row): boolean => row.date >= end;
  const nearest = [
    pages.findLast((page) => isEarlier(page[0]!))?.findLast(isEarlier),
    pages.find((page) => isLater(page.at(-1)!))?.find(isLater),
  ];
  const stops = [today, ...nearest.flatMap((row) => row?.date ?? [])]
    .sort()
    .map(period.startOf);

  function towards(stop: LocalDate | undefined): LocalDate | undefined {
    if (stop === undefined) return undefined;
    const step = stop < start ? period.shift(start, -1) : end;
    const [from, to] = stop < start ? [stop, start] : [start, stop];
    const isFar = period.shift(from, MOST_STEPS_ACROSS_A_GAP) < to;
    return isFar || step > today ? stop : step;
  }

  return {
    previous: towards(stops.findLast((stop) => stop < start)),
    next: towards(stops.find((stop) => stop > start)),
  };
}
