import * as fc from 'fast-check';

import { dueCheckIns } from '@/domain/attempts/check-ins';
import { CHECKLIST, OUTCOMES, STATS } from '@/domain/journal/model';
import { availableQuest, JOURNEYS } from '@/domain/quests/catalog';

import { QUEST } from './test-app';

const OWN_IDS = ['own-1', 'own-2'];
const ZONES = [
  'UTC',
  'America/New_York',
  'Asia/Singapore',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const words = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 12 }),
    fc.constantFrom(
      '👩‍👩‍👧 שלום\nمرحبا',
      '<b>"}],{"id":</b>\\',
      'half \ud83d',
      '\u2028\u0000'
    )
  )
  .map((text) => `ask ${text}`.trim());
const rating = fc.integer({ min: 0, max: 10 });
const difficulty = fc.integer({ min: 1, max: 5 });
const outcome = fc.constantFrom(...OUTCOMES);
const questId = fc.constantFrom(
  ...Object.values(QUEST),
  ...JOURNEYS[0].questIds,
  ...OWN_IDS
);
const fields = fc.record({
  fearText: words,
  fearLevel: rating,
  outcome,
  fearCameTrue: fc.constantFrom('no', 'partly', 'yes', null),
  actualDiscomfort: rating,
  actualText: words,
  note: fc.oneof(fc.constant(''), words),
});

const step = (name, inputs, run) =>
  fc.tuple(...inputs).map((values) => ({
    run: (app) => run(app, ...values),
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));

const onQuest = (run) => (app, id, input) =>
  availableQuest(app.state, id) && run(app, id, input);

const onRow = (rowsOf, run) => (app, index, input) => {
  const rows = rowsOf(app);
  return rows.length > 0 && run(app, rows[index % rows.length], input);
};

const attempts = (app) => app.journal.attempts.rows();

const log = step(
  'log',
  [questId, fields],
  onQuest((app, id, form) => app.log(id, form))
);

/** Any run of things that a person can do, with days and zones changing between them. */
export const randomLife = fc.array(
  fc.oneof(
    { arbitrary: log, weight: 5 },
    {
      weight: 3,
      arbitrary: step(
        'travel',
        [fc.integer({ min: -20, max: 80 }), fc.constantFrom(...ZONES)],
        (app, hours, zone) =>
          app.visit(
            new Date(Date.now() + hours * 3_600_000).toISOString(),
            zone
          )
      ),
    },
    step(
      'edit',
      [fc.nat(), fields],
      onRow(attempts, (app, row, form) => app.actions.editAttempt(row, form))
    ),
    step(
      'delete',
      [fc.nat()],
      onRow(attempts, (app, row) => app.actions.deleteAttempt(row))
    ),
    step(
      'check in',
      [fc.nat(), fc.record({ rating, text: words })],
      onRow(
        (app) => dueCheckIns(app.journal, app.state.today),
        (app, row, form) => app.actions.checkIn(row.id, form)
      )
    ),
    step(
      'skip',
      [questId],
      onQuest((app, id) => app.actions.skipQuest(id))
    ),
    step(
      'go in',
      [questId, words],
      onQuest((app, id, fear) => app.goIn(id, fear))
    ),
    step(
      'shortcut',
      [questId, fc.record({ id: fc.uuid(), outcome })],
      onQuest((app, id, tap) => app.actions.quickLog({ ...tap, questId: id }))
    ),
    step(
      'rehearse',
      [
        questId,
        fc.record({ script: words, checklist: fc.subarray([...CHECKLIST]) }),
      ],
      onQuest((app, id, form) => app.actions.rehearse(id, form))
    ),
    step(
      'write',
      [fc.record({ body: words, mood: fc.option(difficulty) })],
      (app, form) => app.actions.saveEntry(form)
    ),
    step(
      'save quest',
      [
        fc.constantFrom(...OWN_IDS),
        fc.record({
          title: words,
          difficulty,
          stat: fc.constantFrom(...STATS),
        }),
      ],
      (app, id, form) => app.createQuest(id, form)
    ),
    step(
      'delete quest',
      [fc.constantFrom(...OWN_IDS)],
      onQuest((app, id) => app.actions.deleteQuest(app.quest(id)))
    ),
    step(
      'settings',
      [
        fc.record({
          difficulty,
          hapticsOn: fc.boolean(),
          reminderTime: fc.constantFrom(null, '00:00', '23:55'),
        }),
      ],
      (app, change) => app.actions.changeSettings(change)
    )
  ),
  { minLength: 10, maxLength: 60, size: 'max' }
);
