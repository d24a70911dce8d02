import { QUEST, testApp } from '@test/test-app';

import { ALL_EVIDENCE, evidenceTally, meansOf } from './tally';

function summary(app, filter = {}) {
  const tally = evidenceTally(app.journal, { ...ALL_EVIDENCE, ...filter });
  return [[tally.answered, tally.partly, tally.cameTrue], meansOf(tally)];
}

it('counts only what was answered, averages only what has both ratings, and follows filters', () => {
  const app = testApp();
  app.log(QUEST.boldness2, {
    fearLevel: 8,
    actualDiscomfort: 3,
    fearCameTrue: 'no',
  });
  app.log(QUEST.boldness2, {
    fearLevel: 6,
    actualDiscomfort: 0,
    fearCameTrue: 'partly',
  });
  app.log(QUEST.boldness2, {
    fearLevel: 10,
    outcome: 'didnt_happen',
    fearCameTrue: 'yes',
  });
  app.log(QUEST.resilience1, {
    fearLevel: 3,
    actualDiscomfort: 7,
    fearCameTrue: 'yes',
    outcome: 'no',
  });
  app.log(QUEST.resilience1, { fearLevel: 4, actualDiscomfort: 4 });
  app.actions.quickLog({
    id: 'tap',
    questId: QUEST.boldness2,
    outcome: 'mixed',
  });

  expect(summary(app)).toEqual([[3, 1, 1], { fear: 5.3, felt: 3.5, gap: 1.8 }]);
  expect(summary(app, { stat: 'resilience', outcome: 'no' })).toEqual([
    [1, 0, 1],
    { fear: 3, felt: 7, gap: -4 },
  ]);
  expect(summary(app, { outcome: 'mixed' })).toEqual([[0, 0, 0], null]);
});

it('sorts by date, then by when it was logged', () => {
  const app = testApp();
  const [first, backdated, last] = [
    app.log(),
    app.log(QUEST.boldness2, { date: '2027-01-20' }),
    app.log(),
  ];
  expect(app.journal.attempts.rows()).toEqual([backdated, first, last]);
});
