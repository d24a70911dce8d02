import { form, QUEST, testApp } from '@test/test-app';

import { daysOnOffer, daysToMoveTo, settleDay } from './attempt-days';

const NONE = { date: null, answeredOn: null };
const stampDates = (app) => app.journal.stamps.rows().map(({ date }) => date);

it('offers today, the seven days before, and the days of going in and of the draft', () => {
  expect(
    daysOnOffer(
      '2027-02-03',
      { date: null, answeredOn: '2027-01-22' },
      { date: '2027-01-21' }
    ).map((day) => day.slice(5))
  ).toEqual([
    '02-03',
    '02-02',
    '02-01',
    '01-31',
    '01-30',
    '01-29',
    '01-28',
    '01-27',
    '01-22',
    '01-21',
  ]);
});

it("offers a day of going in that travel put ahead, but not a wrong clock's", () => {
  expect(daysOnOffer('2027-02-03', NONE, { date: '2027-02-04' })[0]).toBe(
    '2027-02-04'
  );
  expect(daysOnOffer('2027-02-03', NONE, { date: '2037-02-03' })[0]).toBe(
    '2027-02-03'
  );
});

it.each([
  [null, undefined, '2027-02-01'],
  [null, { date: '2027-02-01' }, '2027-02-01'],
  [null, { date: '2027-01-31' }, null],
  ['2027-01-29', { date: '2027-01-21' }, '2027-01-29'],
])(
  'with %s chosen and the prediction %j, settles on %s',
  (chosen, prediction, date) => {
    expect(settleDay('2027-02-01', chosen, prediction)).toEqual({
      answeredOn: '2027-02-01',
      date,
    });
  }
);

it('moves an attempt from a wrong year, stamps its new day and keeps the old stamp', () => {
  const app = testApp({ at: '2037-01-21T12:00Z' });
  const attempt = app.log();
  app.visit('2027-01-22T12:00Z');
  app.log(QUEST.resilience1);
  app.actions.editAttempt(attempt, form({ date: '2027-01-21' }));

  expect(app.journal.attempts.rows()).toMatchObject([
    { id: attempt.id, date: '2027-01-21' },
    { date: '2027-01-22' },
  ]);
  expect(stampDates(app)).toEqual(['2027-01-21', '2027-01-22', '2037-01-21']);
});

it('never moves an attempt to the day of its check-in or later', () => {
  const app = testApp();
  const attempt = app.log();
  app.visit('2027-01-23T09:00Z');
  app.actions.checkIn(attempt.id, { rating: 1, text: '' });
  app.visit('2027-01-27T09:00Z');

  expect(daysToMoveTo(app.state, attempt)).toEqual([
    '2027-01-22',
    '2027-01-21',
    '2027-01-20',
  ]);
  app.actions.editAttempt(attempt, form({ date: '2027-01-23' }));
  expect(stampDates(app)).toEqual(['2027-01-21']);
});
