import { BACK_OUT, finish, journalOf, WATCH_TAP } from '@test/journal-of';
import * as fc from 'fast-check';

import { OUTCOMES, STATS, VERDICTS } from '../journal/model';
import { wordsOf } from '../words/fold';
import { searchLog } from './search';
import { evidenceTally, meansOf } from './tally';
import { trendWeeks } from './trend';
import { weekOf } from './week';

/** Day 0 is a Monday. */
const dateOf = (day) =>
  new Date(Date.UTC(2026, 9, 5 + day)).toISOString().slice(0, 10);

/** As searched for, and as written. */
const WORDS = {
  cafe: 'Café',
  NO: 'no!',
  怖: '怖い',
  '🙂': '🙂',
  елка: '(Ёлка)',
};

const days = fc.integer({ min: 0, max: 139 });
const rating = fc.integer({ min: 0, max: 10 });
const text = fc.subarray(Object.values(WORDS), { maxLength: 1 }).map(String);

const attempt = fc
  .tuple(
    fc.record({
      day: days,
      stat: fc.constantFrom(...STATS),
      difficulty: fc.integer({ min: 1, max: 5 }),
      outcome: fc.constantFrom('yes', 'no', 'mixed'),
      fearLevel: rating,
      actualDiscomfort: rating,
      fearCameTrue: fc.constantFrom(null, ...VERDICTS),
      questTitle: text,
      fearText: text,
      actualText: text,
      note: text,
      checkIn: fc.option(fc.record({ text })),
    }),
    fc.constantFrom(null, null, null, BACK_OUT, WATCH_TAP)
  )
  .map(([fields, unrated]) => ({
    ...fields,
    date: dateOf(fields.day),
    ...(unrated && { ...unrated, fearCameTrue: null }),
  }));

const attempts = fc.array(attempt, { maxLength: 160, size: 'max' });

const count = (rows, name, ...values) =>
  rows.filter((row) => values.includes(row[name])).length;
const sum = (rows, name) => rows.reduce((total, row) => total + row[name], 0);
const ratedOf = (rows) => rows.filter((row) => row.actualDiscomfort !== null);
const inWeek = (rows, week) =>
  rows.filter(({ day }) => Math.floor(day / 7) === week);

function expectMeans(means, rows) {
  const rated = ratedOf(rows);
  if (rated.length === 0) return expect(means).toBeNull();
  const fear = sum(rated, 'fearLevel') / rated.length;
  const felt = sum(rated, 'actualDiscomfort') / rated.length;
  for (const [name, exact] of Object.entries({
    fear,
    felt,
    gap: fear - felt,
  })) {
    expect(Math.abs(means[name] - exact)).toBeLessThan(0.050_001);
  }
}

function expectTally(tally, rows) {
  expect(tally).toMatchObject({
    attempts: rows.length,
    backOuts: count(rows, 'outcome', 'didnt_happen'),
    answered: count(rows, 'fearCameTrue', ...VERDICTS),
    cameTrue: count(rows, 'fearCameTrue', 'yes'),
    partly: count(rows, 'fearCameTrue', 'partly'),
  });
  expectMeans(meansOf(tally), rows);
}

const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 12, numRuns: 30 });

it("the Log's counts and means match a recount, under any filter and search", () => {
  const filters = fc.record({
    stat: fc.option(fc.constantFrom(...STATS), { freq: 2 }),
    outcome: fc.option(fc.constantFrom(...OUTCOMES), { freq: 2 }),
  });
  const searches = fc.subarray(Object.keys(WORDS), { maxLength: 2 });
  check(attempts, filters, searches, (rows, filter, words) => {
    const journal = journalOf(rows);
    const filtered = rows.filter(
      ({ stat, outcome }) =>
        stat === (filter.stat ?? stat) &&
        outcome === (filter.outcome ?? outcome)
    );
    expectTally(evidenceTally(journal, filter), filtered);

    const found = filtered.filter((row) =>
      words.every((word) => JSON.stringify(row).includes(WORDS[word]))
    );
    const { ids, total } = finish(
      searchLog(journal, wordsOf(words.join(' ')), filter)
    );
    expect(ids.map((id) => rows[id])).toEqual(
      found.sort((a, b) => a.day - b.day).reverse()
    );
    expectTally(total, found);
  });
});

it("a week's and the trend's counts and means match a recount", () => {
  check(attempts, days, (rows, today) => {
    const journal = journalOf(rows);
    const thisWeek = Math.floor(today / 7);
    const own = inWeek(rows, thisWeek);
    const week = weekOf(journal, dateOf(today));
    expect([week.yeses, week.noes, week.mixed]).toEqual(
      ['yes', 'no', 'mixed'].map((outcome) => count(own, 'outcome', outcome))
    );
    expectTally(week.tally, own);
    expectMeans(week.means, own);

    const weeks = Array.from({ length: thisWeek + 1 }, (_, i) => [
      dateOf(7 * i),
      ratedOf(inWeek(rows, i)),
    ])
      .filter(([, rated]) => rated.length > 0)
      .slice(-12);
    const trend = trendWeeks(journal, dateOf(today));
    expect(trend).toMatchObject(
      weeks.map(([monday, rated]) => ({
        monday,
        rated: rated.length,
        difficultySum: sum(rated, 'difficulty'),
      }))
    );
    trend.forEach((means, i) => expectMeans(means, weeks[i][1]));
  });
});
