import { QUEST, testApp } from '@test/test-app';
import * as fc from 'fast-check';

import { makeAttempt } from '../attempts/record-attempt';
import { EMPTY_JOURNAL } from '../journal/empty-journal';
import { keepsBackingOut, lastWords } from './quest-history';
import { yourEvidence } from './your-evidence';

const ODD = "They'll think I'm odd";
const VERDICTS = { n: 'no', p: 'partly', y: 'yes', _: null };

const evidence = ({ journal }, fields = {}) =>
  yourEvidence(journal, {
    questId: QUEST.boldness2,
    fearText: ODD,
    fearLevel: 9,
    ...fields,
  });

it.each([
  ['n', "once. It didn't come true.", false],
  ['p_', 'once. It partly came true.', false],
  ['y', 'once. It came true.', false],
  ['nn', 'twice. It never came true.', false],
  ['yy', 'twice. It came true both times.', false],
  ['ppp', '3 times. It partly came true every time, and never fully.', false],
  [
    'nnpnnnnnnnnnn',
    '13 times. It partly came true once, and never fully.',
    false,
  ],
  ['yynp', '4 times. It came true twice, and partly came true once.', false],
  ['yny', '3 times. It came true most times (2 of them).', true],
  ['yyy', '3 times. It came true every time.', true],
])('says of the verdicts %s: tested %s', (verdicts, words, isMostlyTrue) => {
  const app = testApp();
  for (const letter of verdicts) {
    app.log(QUEST.resilience1, {
      fearText: 'they’ll  think im ÓDD!',
      fearCameTrue: VERDICTS[letter],
    });
  }
  expect(evidence(app)).toMatchObject({
    sentence: `You've tested this fear ${words}`,
    isMostlyTrue,
  });
});

it('falls back on the quest, and stays true after a back-out and a watch attempt', () => {
  const app = testApp();
  app.log(QUEST.boldness2, {
    fearText: ODD,
    fearLevel: 9,
    actualDiscomfort: 0,
  });
  app.log(QUEST.boldness2, { fearLevel: 8, actualDiscomfort: 3 });
  expect(evidence(app).sentence).toBe(
    "You've tried this twice. Last time you feared 8 and felt 3."
  );
  app.log(QUEST.boldness2, { outcome: 'didnt_happen' });
  expect(evidence(app).sentence).toBe(
    "You've tried this twice. When you last went through with it, you feared 8 and felt 3."
  );
  app.tick();
  app.actions.quickLog({ id: 'tap', questId: QUEST.boldness2, outcome: 'no' });
  expect(evidence(app).sentence).toBe(
    "You've tried this 3 times. When you last noted how it felt, you feared 8 and felt 3."
  );
});

it('falls back on three or more attempts feared about as much, and else says nothing', () => {
  const app = testApp();
  const log = (fearLevel, actualDiscomfort) =>
    app.log(QUEST.resilience1, { fearLevel, actualDiscomfort });
  log(7, 0);
  log(8, 10);
  log(10, 10);
  expect(evidence(app)).toBeNull();
  log(9, 9);
  expect(evidence(app).sentence).toBe(
    "When you've feared this much, you felt 9.7 on average (3 attempts)."
  );
});

it('matches an empty fear with nothing', () => {
  const app = testApp();
  app.log(QUEST.resilience1, { fearText: '?!', fearCameTrue: 'no' });
  expect([
    evidence(app, { fearText: '' }),
    evidence(app, { fearText: '…' }),
  ]).toEqual([null, null]);
});

it.each([
  ['no', 6, false],
  ['no', 7, true],
  ['yes', 0, true],
])(
  'quotes the latest attempt; with the verdict %s and a check-in of %i, hard is %s',
  (fearCameTrue, rating, areHard) => {
    const app = testApp();
    app.log(QUEST.boldness2, { actualText: 'The best time' });
    const attempt = app.log(QUEST.boldness2, { fearCameTrue });
    expect(lastWords(app.journal, QUEST.boldness2)).toBeNull();
    app.actions.checkIn(attempt.id, { rating, text: 'Breathe' });
    expect(lastWords(app.journal, QUEST.boldness2)).toEqual({
      attempt,
      lookingBack: 'Breathe',
      areHard,
    });
  }
);

it('notices two back-outs running', () => {
  const app = testApp();
  const after = (outcome) =>
    app.log(QUEST.boldness2, { outcome }) &&
    keepsBackingOut(app.journal, QUEST.boldness2);
  expect(
    ['didnt_happen', 'didnt_happen', 'no', 'didnt_happen'].map(after)
  ).toEqual([false, true, false, false]);
});

it('gives the figures that a plain recount gives, through deletions', () => {
  const SPELLINGS = [
    ['They laugh', 'they LAUGH.'],
    ['Café', 'cafe'],
    ['Silence'],
    ['Rare'],
  ];
  const rating = fc.integer({ min: 0, max: 10 });
  const asked = {
    fear: fc.nat(3),
    questId: fc.constantFrom(...'abcdef'),
    fearLevel: rating,
  };
  const attempts = fc.array(
    fc.record({
      ...asked,
      outcome: fc.constantFrom('yes', 'no', 'didnt_happen'),
      fearCameTrue: fc.constantFrom('no', 'partly', 'yes', null),
      actualDiscomfort: fc.option(rating),
    }),
    { maxLength: 130, size: 'max' }
  );
  const kinds = new Set();

  function recount(rows, ask) {
    const tried = rows.filter((row) => row.outcome !== 'didnt_happen');
    const tests = tried.filter(
      (row) => SPELLINGS[ask.fear].includes(row.fearText) && row.fearCameTrue
    );
    const count = (verdict) =>
      tests.filter((row) => row.fearCameTrue === verdict).length;
    const rated = tried.filter((row) => row.actualDiscomfort !== null);
    const last = rated.findLast((row) => row.questId === ask.questId);
    const near = rated.filter(
      (row) => Math.abs(row.fearLevel - ask.fearLevel) < 2
    );
    if (tests.length > 0) {
      return [
        'fear',
        tests.length,
        ...['yes', 'partly'].map(count).filter((n) => n % tests.length > 0),
      ];
    }
    if (last) {
      return [
        'quest',
        tried.filter((row) => row.questId === ask.questId).length,
        last.fearLevel,
        last.actualDiscomfort,
      ];
    }
    const sum = near.reduce((total, row) => total + row.actualDiscomfort, 0);
    return near.length > 2
      ? ['level', Math.round((sum * 10) / near.length) / 10, near.length]
      : ['none'];
  }

  fc.assert(
    fc.property(
      attempts,
      fc.record({ ...asked, questId: fc.constantFrom('a', 'new') }),
      (made, ask) => {
        const rows = made.map(({ fear, ...row }, i) =>
          makeAttempt({
            ...row,
            id: String(1_000 + i),
            date: '2027-01-21',
            createdAt: '',
            fearText: SPELLINGS[fear].at(-(i % 2)),
            fearCameTrue: fear === 3 ? null : row.fearCameTrue,
          })
        );
        const whole = EMPTY_JOURNAL.attempts.withRows(rows);
        for (const table of [
          whole,
          whole.remove(rows.at(-1)).remove(rows[0]),
        ]) {
          const said = evidence(
            { journal: { ...EMPTY_JOURNAL, attempts: table } },
            { ...ask, fearText: SPELLINGS[ask.fear][0] }
          );
          const figures =
            said?.sentence
              .replaceAll('once', '1')
              .replaceAll('twice', '2')
              .match(/\d+(\.\d)?/g) ?? [];
          const [kind, ...counted] = recount(table.rows(), ask);
          kinds.add(kind);
          expect(figures.map(Number)).toEqual(counted);
        }
      }
    ),
    { seed: 12, numRuns: 300 }
  );
  expect([...kinds].sort()).toEqual(['fear', 'level', 'none', 'quest']);
});
