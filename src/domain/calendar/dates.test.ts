import { TZDate } from '@date-fns/tz';
import { addDays, format, startOfISOWeek } from 'date-fns';
import * as fc from 'fast-check';

import {
  atClockTime,
  formatClockTime,
  formatDate,
  instant,
  localDate,
  millisecondsToMidnight,
  mondayOf,
  monthWeeks,
  nameDay,
  nameMoment,
  shiftDays,
  shiftMonths,
} from './dates';

const at = (time, zone) => new TZDate(Date.parse(time), zone);

it('reads the date from the wall clock', () => {
  expect(localDate(at('2027-02-10T01:00Z', 'Asia/Singapore'))).toBe(
    '2027-02-10'
  );
  expect(localDate(at('2027-02-10T01:00Z', 'America/Los_Angeles'))).toBe(
    '2027-02-09'
  );
});

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-13', 2, '2027-03-15'],
])('steps from %s by %i to %s', (date, days, result) => {
  expect(shiftDays(date, days)).toBe(result);
});

it('runs weeks from Monday to Sunday', () => {
  expect(['2027-01-03', '2027-01-04'].map(mondayOf)).toEqual([
    '2026-12-28',
    '2027-01-04',
  ]);
  expect(monthWeeks('2027-01-21')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
  expect(
    ['2027-02-01', '2027-05-01'].map((month) => monthWeeks(month).length)
  ).toEqual([4, 6]);
});

it('keeps a wall-clock time across a clock change and a short month', () => {
  const now = at('2027-01-31T17:00Z', 'America/New_York');
  expect(instant(atClockTime(now, '2027-02-01', '18:00'))).toBe(
    '2027-02-01T23:00:00.000Z'
  );
  expect(instant(atClockTime(now, '2027-03-14', '18:00'))).toBe(
    '2027-03-14T22:00:00.000Z'
  );
});

it('finds midnight on a day of 23 hours', () => {
  expect(
    millisecondsToMidnight(at('2027-03-14T05:00Z', 'America/New_York'))
  ).toBe(23 * 3_600_000);
});

it('names a day, with its year only when that is another', () => {
  expect(
    ['2027-01-21', '2027-01-20', '2027-01-22', '2026-12-31'].map((date) =>
      nameDay(date, '2027-01-21')
    )
  ).toEqual(['Today', 'Yesterday', 'Fri 22 Jan', 'Thu 31 Dec 2026']);
});

it.each([
  ['skipped', 'America/New_York', '2027-03-14 02:30', '2027-03-14T07:30'],
  ['next', 'America/New_York', '2027-03-14 03:00', '2027-03-14T07:00'],
  ['repeated', 'America/New_York', '2027-11-07 01:30', '2027-11-07T05:30'],
  ['next', 'America/New_York', '2027-11-07 02:00', '2027-11-07T07:00'],
  ['skipped', 'America/Santiago', '2027-09-05 00:00', '2027-09-05T04:00'],
  ['repeated', 'Pacific/Auckland', '2027-04-04 02:30', '2027-04-03T13:30'],
  ['plain', 'Asia/Kathmandu', '2027-01-21 18:00', '2027-01-21T12:15'],
  ['plain', 'America/St_Johns', '2027-01-21 18:00', '2027-01-21T21:30'],
])('finds the %s time in %s, %s', (...[, zone, wall, expected]) => {
  const time = atClockTime(at('2027-01-01', zone), ...wall.split(' '));
  expect(instant(time)).toBe(`${expected}:00.000Z`);
});

it('steps by months to the first of one', () => {
  expect([-1, 1, 12].map((step) => shiftMonths('2027-01-31', step))).toEqual([
    '2026-12-01',
    '2027-02-01',
    '2028-01-01',
  ]);
});

it('steps and names any date as date-fns does', () => {
  const text = (day) => format(day, 'yyyy-MM-dd');
  const step = fc.integer({ min: -20_000, max: 20_000 });
  fc.assert(
    fc.property(step, step, (start, days) => {
      const day = addDays(new Date(2027, 0, 1, 12), start);
      const date = text(day);
      expect([
        shiftDays(date, days),
        mondayOf(date),
        formatDate(date, 'weekday'),
        formatDate(date, 'full'),
        formatDate(date, 'short'),
        monthWeeks(date).flat().indexOf(date) % 7,
      ]).toEqual([
        text(addDays(day, days)),
        text(startOfISOWeek(day)),
        format(day, 'EEEE d MMMM'),
        format(day, 'd MMMM yyyy'),
        format(day, 'd MMM'),
        Number(format(day, 'i')) - 1,
      ]);
    }),
    { seed: 1, numRuns: 500 }
  );
});

it.each([
  ['00:00', '12:00 am'],
  ['09:30', '9:30 am'],
  ['12:05', '12:05 pm'],
  ['19:05', '7:05 pm'],
])('shows %s as %s on a 12-hour clock', (time, shown) => {
  expect(formatClockTime(time, true)).toBe(shown);
  expect(formatClockTime(time, false)).toBe(time);
});

it("names a moment by the phone's wall clock", () => {
  const clock = { uses12Hours: true, at: (time) => at(time, 'America/Denver') };
  expect(nameMoment('2027-01-21T02:05:00.000Z', '2027-01-21', clock)).toBe(
    'Yesterday, 7:05 pm'
  );
});
