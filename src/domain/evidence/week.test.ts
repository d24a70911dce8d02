import { journalOf } from '@test/journal-of';
import { QUEST, testApp } from '@test/test-app';

import { weekOf, weekToLookBackOn } from './week';

it('runs from Monday to Sunday', () => {
  const app = testApp();
  for (const [day, outcome, fearLevel] of [
    [17, 'yes', 10],
    [18, 'yes', 8],
    [24, 'no', 1],
    [25, 'yes', 10],
  ]) {
    app.visit(`2027-01-${day}T12:00Z`);
    app.log(QUEST.boldness2, { outcome, fearLevel, actualDiscomfort: 2 });
  }
  expect(weekOf(app.journal, '2027-01-21')).toMatchObject({
    attempts: [{ date: '2027-01-18' }, { date: '2027-01-24' }],
    yeses: 1,
    means: { gap: 2.5 },
  });
});

it.each([
  [
    'the largest gap, the latest on a tie',
    [
      [9, 5],
      [6, 2],
      [10, 9],
    ],
    1,
  ],
  [
    'the highest fear when no gap is positive',
    [
      [7, 7],
      [9, 10],
      [3, 3],
      [10, null],
    ],
    0,
  ],
  [
    "never one that went worse or didn't happen",
    [
      [9, 10],
      [10, null],
    ],
    -1,
  ],
])('the best moment is %s', (_, ratings, best) => {
  const app = testApp();
  const attempts = ratings.map(([fearLevel, actualDiscomfort]) =>
    app.log(QUEST.boldness2, {
      fearLevel,
      actualDiscomfort,
      outcome: actualDiscomfort === null ? 'didnt_happen' : 'no',
    })
  );
  expect(attempts.indexOf(weekOf(app.journal, '2027-01-21').best)).toBe(best);
});

it.each([{ fearCameTrue: 'yes' }, { checkIn: { rating: 7 } }])(
  'an attempt with %j is not the best moment, whatever its gap',
  (hurt) => {
    const journal = journalOf([{ fearLevel: 3 }, { fearLevel: 10, ...hurt }]);
    expect(weekOf(journal, '2027-01-21').best.id).toBe('0');
  }
);

it.each([
  [['2027-01-17'], '2027-01-11'],
  [['2027-01-17', '2027-01-18'], '2027-01-18'],
  [['2027-01-10'], '2027-01-18'],
  [['2027-01-11', '2037-01-21'], '2027-01-11'],
])(
  'with attempts on %j, 21 January looks back on the week of %s',
  (dates, monday) => {
    const journal = journalOf(dates.map((date) => ({ date })));
    expect(weekToLookBackOn(journal, '2027-01-21').monday).toBe(monday);
  }
);
