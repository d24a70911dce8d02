import { TZDate } from '@date-fns/tz';

import {
  atClockTime,
  instant,
  localDate,
  millisecondsToMidnight,
  mondayOf,
  monthWeeks,
  nameDay,
  shiftDays,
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
