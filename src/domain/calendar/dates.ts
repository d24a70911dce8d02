import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

/** A calendar date, YYYY-MM-DD. Compares correctly as text. */
export type LocalDate = string;
/** An instant in UTC, as `toISOString` writes it. Compares correctly as text. */
export type Instant = string;
/** A wall-clock time, HH:mm. */
export type ClockTime = string;

/** How the phone shows time just now. */
export type WallClock = {
  uses12Hours: boolean;
  /** The instant, with the person's wall clock in its local fields. */
  at(time: Instant): Date;
};

// Noon exists on every day, whatever the clocks do in the night.
const noon = (date: LocalDate): Date => parseISO(`${date}T12:00`);

export const localDate = (time: Date): LocalDate =>
  formatISO(time, { representation: 'date' });

// Through a plain Date, since a zoned one would write its offset.
export const instant = (time: Date): Instant =>
  new Date(time.getTime()).toISOString();

/** The day that an instant falls on here and now. An attempt's day never comes from this. */
export const dateOf = (at: Instant, clock: WallClock): LocalDate =>
  localDate(clock.at(at));

export const shiftDays = (date: LocalDate, days: number): LocalDate =>
  localDate(addDays(noon(date), days));

export const shiftMonths = (date: LocalDate, months: number): LocalDate =>
  localDate(addMonths(noon(date), months));

export const hoursAfter = (at: Instant, hours: number): Instant =>
  addHours(at, hours).toISOString();

export const justAfter = (at: Instant): Instant =>
  new Date(Date.parse(at) + 1).toISOString();

export const mondayOf = (date: LocalDate): LocalDate =>
  shiftDays(date, 1 - getISODay(noon(date)));

export const firstOfMonth = (date: LocalDate): LocalDate =>
  `${date.slice(0, 8)}01`;

export const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));

/** A month as rows from Monday to Sunday, with null outside it. */
export function monthWeeks(date: LocalDate): (LocalDate | null)[][] {
  const first = firstOfMonth(date);
  const lead = getISODay(noon(first)) - 1;
  const days = getDaysInMonth(noon(first));
  return Array.from({ length: Math.ceil((lead + days) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - lead;
      return offset >= 0 && offset < days ? shiftDays(first, offset) : null;
    })
  );
}

/** The instant at which the wall clock of `now` shows this date and time. */
export function atClockTime(now: Date, date: LocalDate, time: ClockTime): Date {
  const day = noon(date);
  return set(set(now, { hours: 12 }), {
    year: day.getFullYear(),
    month: day.getMonth(),
    date: day.getDate(),
    hours: Number(time.slice(0, 2)),
    minutes: Number(time.slice(3)),
    seconds: 0,
    milliseconds: 0,
  });
}

export function millisecondsToMidnight(now: Date): number {
  const midnight = atClockTime(now, shiftDays(localDate(now), 1), '00:00');
  return midnight.getTime() - now.getTime();
}

const STYLES = {
  weekday: 'EEEE d MMMM',
  full: 'd MMMM yyyy',
  short: 'd MMM',
  month: 'MMMM',
};

export const formatDate = (
  date: LocalDate,
  style: keyof typeof STYLES
): string => format(noon(date), STYLES[style]);

export const formatTime = (at: Instant, clock: WallClock): string =>
  format(clock.at(at), clock.uses12Hours ? 'h:mm aaa' : 'HH:mm');

const yearIfOther = (date: LocalDate, today: LocalDate): string =>
  date.slice(0, 4) === today.slice(0, 4) ? '' : ` ${date.slice(0, 4)}`;

export function nameDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === shiftDays(today, -1)) return 'Yesterday';
  return format(noon(date), 'EEE d MMM') + yearIfOther(date, today);
}

export const nameMoment = (
  at: Instant,
  today: LocalDate,
  clock: WallClock
): string => `${nameDay(dateOf(at, clock), today)}, ${formatTime(at, clock)}`;

export const nameMonth = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, 'month') + yearIfOther(date, today);

export function nameWeek(monday: LocalDate, today: LocalDate): string {
  const sunday = shiftDays(monday, 6);
  return `${formatDate(monday, 'short')} to ${formatDate(sunday, 'short')}${yearIfOther(sunday, today)}`;
}
