import { form, QUEST, testApp } from '@test/test-app';

import { factsOf } from '../quests/catalog';
import { totalXp } from '../rewards/totals';
import { doubleOf } from './doubles';

function tap(app, id) {
  app.tick();
  app.actions.quickLog({ id, questId: QUEST.boldness2, outcome: 'yes' });
  return row(app, id);
}
const row = (app, id) =>
  app.journal.attempts.findLast((each) => each.id === id);
const double = (app, id) =>
  doubleOf(app.journal, row(app, id), app.state.wallClock)?.id;

it("does not suspect another quest, or yesterday's own attempt", () => {
  const app = testApp();
  app.log();
  app.visit('2027-01-22T09:00Z');
  app.log(QUEST.resilience1);
  tap(app, 'tap');
  expect(double(app, 'tap')).toBeUndefined();
});

it.each(['2027-01-21', '2027-01-20'])(
  'suspects an attempt logged on the phone that day for %s',
  (date) => {
    const app = testApp();
    tap(app, 'tap');
    app.visit('2027-01-21T20:00Z');
    const { id } = app.log(QUEST.boldness2, { date });
    expect(double(app, 'tap')).toBe(id);
  }
);

it('suspects two taps, also across midnight, until both are kept', () => {
  const app = testApp({ at: '2027-01-21T23:58Z' });
  const first = tap(app, 'one');
  app.visit('2027-01-22T00:02Z');
  const second = tap(app, 'two');
  expect([double(app, 'one'), double(app, 'two')]).toEqual(['two', 'one']);

  app.actions.keepSeparate(second, first);
  app.restart();
  expect([double(app, 'one'), double(app, 'two')]).toEqual([
    undefined,
    undefined,
  ]);
  tap(app, 'three');
  expect(double(app, 'three')).toBe('two');
});

it('hands the check-in, the draft and the prediction to the tap that stays', () => {
  const app = testApp();
  app.goIn(QUEST.boldness2);
  const [first, second] = [tap(app, 'one'), tap(app, 'two')];
  app.drafts.write('attempt-edit/one', { actualText: 'My story' });
  app.actions.checkIn('one', { rating: 2, text: 'Fine now' });
  app.actions.mergeDouble({ tap: first, other: second });

  expect([totalXp(app.journal), app.journal.predictions.size]).toEqual([20, 1]);
  expect(app.journal.checkIns.rows()).toMatchObject([
    { attemptId: 'two', text: 'Fine now' },
  ]);
  expect(app.drafts.keys()).toEqual(['attempt-edit/two']);
  expect(app.drafts.read('attempt-edit/two')).toEqual({
    actualText: 'My story',
  });
});

it('does not suspect a back-out, or an attempt from before going in again', () => {
  const app = testApp();
  app.log();
  app.goIn(QUEST.boldness2);
  tap(app, 'tap');
  app.log(QUEST.boldness2, { outcome: 'didnt_happen' });
  expect(double(app, 'tap')).toBeUndefined();
});

it("puts a form in a tap's place, and the words that the form lacks in the journal", () => {
  const app = testApp();
  app.goIn(QUEST.boldness2, 'My first fear');
  app.drafts.write(`attempt/${QUEST.boldness2}`, {
    actualText: 'He smiled',
    note: 'My note',
  });
  const sameAs = tap(app, 'tap');
  app.actions.logAttempt(
    factsOf(app.quest(QUEST.boldness2)),
    form({ date: '2027-01-21', actualText: 'He smiled at me' }),
    sameAs
  );

  expect(app.journal.attempts.rows()).toMatchObject([{ source: 'phone' }]);
  expect(
    app.journal.journalEntries
      .rows()
      .map(({ body }) => body)
      .sort()
  ).toEqual(['My first fear', 'My note']);
  expect([app.journal.predictions.size, app.drafts.keys()]).toEqual([0, []]);
});
