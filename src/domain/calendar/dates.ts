import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { constructFrom } from 'date-fns/constructFrom';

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

const WEEKDAYS =
  'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' '
  );

// Calendar dates are worked in UTC, where every day has 24 hours and no zone plays a part.
const utcDate = (time: number): LocalDate =>
  new Date(time).toISOString().slice(0, 10);

const offsetOf = (time: Date): number =>
  -time.getTimezoneOffset() * millisecondsInMinute;

const twoDigits = (number: number): string => String(number).padStart(2, '0');

const yearOf = (date: LocalDate): string => date.slice(0, 4);

const daysSinceMonday = (date: LocalDate): number =>
  (new Date(date).getUTCDay() + 6) % 7;

export const localDate = (time: Date): LocalDate =>
  utcDate(time.getTime() + offsetOf(time));

// Through a plain Date, since a zoned one would write its offset.
export const instant = (time: Date): Instant =>
  new Date(time.getTime()).toISOString();

/** The day that an instant falls on here and now. An attempt's day never comes from this. */
export const dateOf = (at: Instant, clock: WallClock): LocalDate =>
  localDate(clock.at(at));

export const shiftDays = (date: LocalDate, days: number): LocalDate =>
  utcDate(Date.parse(date) + days * millisecondsInDay);

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** The first day of the month that lies so many months from this date's. */
export function shiftMonths(date: LocalDate, months: number): LocalDate {
  const day = new Date(date);
  return utcDate(day.setUTCMonth(day.getUTCMonth() + months, 1));
}

export const hoursAfter = (at: Instant, hours: number): Instant =>
  new Date(Date.parse(at) + hours * millisecondsInHour).toISOString();

export const justAfter = (at: Instant): Instant =>
  new Date(Date.parse(at) + 1).toISOString();

export const mondayOf = (date: LocalDate): LocalDate =>
  shiftDays(date, -daysSinceMonday(date));

export const firstOfMonth = (date: LocalDate): LocalDate =>
  `${date.slice(0, 8)}01`;

export const dayOfMonth = (date: LocalDate): number => Number(date.slice(8));

/** A month as rows from Monday to Sunday, with null outside it. */
export function monthWeeks(date: LocalDate): (LocalDate | null)[][] {
  const first = firstOfMonth(date);
  const lead = daysSinceMonday(first);
  const days = daysBetween(first, shiftMonths(first, 1));
  return Array.from({ length: Math.ceil((lead + days) / 7) }, (_, week) =>
    WEEKDAYS.map((_, weekday) => {
      const day = week * 7 + weekday - lead + 1;
      return day >= 1 && day <= days ? date.slice(0, 8) + twoDigits(day) : null;
    })
  );
}

/**
 * The instant at which the wall clock of `now` shows this date and time. A time
 * that the clocks repeat is its first, and one that they skip moves on with them.
 *
 * It uses no setter: those of a zoned date work through the runtime's own zone,
 * which after travel can change from one call to the next.
 */
export function atClockTime(now: Date, date: LocalDate, time: ClockTime): Date {
  const offsetAt = (at: number): number => offsetOf(constructFrom(now, at));
  const wanted = Date.parse(`${date}T${time}Z`);
  const byOldOffset = wanted - offsetAt(wanted - millisecondsInDay);
  const byNewOffset = wanted - offsetAt(byOldOffset);
  const exists = byNewOffset + offsetAt(byNewOffset) === wanted;
  return new Date(exists ? byNewOffset : byOldOffset);
}

export const startOfDay = (now: Date, date: LocalDate): Date =>
  atClockTime(now, date, '00:00');

export const millisecondsToMidnight = (now: Date): number =>
  startOfDay(now, shiftDays(localDate(now), 1)).getTime() - now.getTime();

export const clockTime = (hour: number, minute: number): ClockTime =>
  `${twoDigits(hour)}:${twoDigits(minute)}`;

export const hourOf = (time: ClockTime): number => Number(time.slice(0, 2));

export const minuteOf = (time: ClockTime): number => Number(time.slice(3));

/** "19:05", or "7:05 pm". */
export function formatClockTime(time: ClockTime, uses12Hours: boolean): string {
  if (!uses12Hours) return time;
  const hour = hourOf(time);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatTime(at: Instant, clock: WallClock): string {
  const time = clock.at(at);
  return formatClockTime(
    clockTime(time.getHours(), time.getMinutes()),
    clock.uses12Hours
  );
}

const weekdayName = (date: LocalDate): string =>
  WEEKDAYS[daysSinceMonday(date)]!;

const monthName = (date: LocalDate): string =>
  MONTHS[Number(date.slice(5, 7)) - 1]!;

// Not date-fns's `format`, which parses its pattern at each call: these run for every row.
const STYLES = {
  weekday: (date) =>
    `${weekdayName(date)} ${dayOfMonth(date)} ${monthName(date)}`,
  full: (date) => `${dayOfMonth(date)} ${monthName(date)} ${yearOf(date)}`,
  short: (date) => `${dayOfMonth(date)} ${monthName(date).slice(0, 3)}`,
  month: monthName,
} satisfies Record<string, (date: LocalDate) => string>;

export const formatDate = (
  date: LocalDate,
  style: keyof typeof STYLES
): string => STYLES[style](date);

const yearIfOther = (date: LocalDate, today: LocalDate): string =>
  yearOf(date) === yearOf(today) ? '' : ` ${yearOf(date)}`;

export function nameDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (daysBetween(date, today) === 1) return 'Yesterday';
  return `${weekdayName(date).slice(0, 3)} ${formatDate(date, 'short')}${yearIfOther(date, today)}`;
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
