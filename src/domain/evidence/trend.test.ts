import { BACK_OUT, journalOf, WATCH_TAP } from '@test/journal-of';

import { describeTrend, trendWeeks } from './trend';

const TODAY = '2027-01-21';
const MONDAYS = ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18'];

/** Each week is its fears, and perhaps their difficulties. */
function trendOf(...weeks) {
  const attempts = weeks.flatMap(([fears, difficulties = []], week) =>
    fears.map((fearLevel, i) => ({
      date: MONDAYS[week],
      fearLevel,
      difficulty: difficulties[i] ?? 2,
    }))
  );
  return describeTrend(trendWeeks(journalOf(attempts), TODAY));
}

it.each([
  ['Your fear went from 7.5 to 3.7.', undefined, [[[8, 7]], [[4, 4, 3]]]],
  [
    'Your fear went from 7.5 to 4.0, on harder quests.',
    undefined,
    [
      [[8, 7]],
      [
        [4, 4],
        [2, 3],
      ],
    ],
  ],
  [
    'Your fear went from 7.5 to 4.0, on easier quests.',
    undefined,
    [
      [[8, 7]],
      [
        [4, 4],
        [2, 1],
      ],
    ],
  ],
  [
    'Your fear went from 7.5 to 4.0.',
    undefined,
    [
      [[8, 7]],
      [
        [4, 4, 4],
        [2, 2, 3],
      ],
    ],
  ],
  [
    'Your fear went from 4.0 to 8.5.',
    'You kept going all the same.',
    [[[4, 4]], [[8, 9]]],
  ],
  [
    'Your fear held at 6.0, on harder quests.',
    undefined,
    [
      [[6, 6]],
      [
        [5, 7],
        [4, 4],
      ],
    ],
  ],
  [
    'Your fear moved about and came back to 6.0.',
    undefined,
    [[[6, 6]], [[9]], [[6, 6]]],
  ],
  [
    'Your fear went from 7.0 to 5.0.',
    'That compares the weeks of 4 Jan and 11 Jan.',
    [[[1]], [[7, 7]], [[5, 5]], [[10]]],
  ],
])('says: %s', (headline, detail, weeks) => {
  expect(trendOf(...weeks)).toEqual({ headline, detail });
});

it('claims nothing until two weeks have two rated attempts each', () => {
  expect(trendOf()).toBeNull();
  expect(trendOf([[9]], [[8, 8]], [[2]])).toBeNull();
});

it('leaves out unrated attempts, weeks without a rating and weeks still to come', () => {
  const journal = journalOf([
    { date: '2026-11-01', fearLevel: 9, actualDiscomfort: 0 },
    { date: '2027-01-05', ...WATCH_TAP },
    { date: '2027-01-18', fearLevel: 4 },
    { date: '2027-01-19', fearLevel: 10, difficulty: 5, ...BACK_OUT },
    { date: '2037-01-21' },
  ]);
  expect(trendWeeks(journal, TODAY)).toMatchObject([
    { monday: '2026-10-26', fear: 9, felt: 0 },
    { monday: '2027-01-18', fear: 4, felt: 2, rated: 1, difficultySum: 2 },
  ]);
});
