import { randomLife } from '@test/random-life';
import { contents, testApp } from '@test/test-app';
import * as fc from 'fast-check';

import { ALL_EVIDENCE, evidenceTally } from '@/domain/evidence/tally';
import { statTotals } from '@/domain/rewards/totals';

/** XP by stat from the raw rows, sharing no code with the app. */
function recount(attempts) {
  const xp = {
    social: 0,
    professional: 0,
    romantic: 0,
    resilience: 0,
    boldness: 0,
  };
  for (const { stat, outcome, difficulty, fearLevel } of attempts) {
    xp[stat] +=
      outcome === 'didnt_happen'
        ? 2
        : difficulty * 10 + (fearLevel >= 7 ? 5 : 0);
    if (outcome === 'no') {
      xp[stat] += 5;
      xp.resilience += 5;
    }
  }
  return Object.entries(xp).map(([stat, xp]) => ({ stat, xp }));
}

it('never loses a stamp or achievement, keeps totals true, and reopens as it was', () => {
  fc.assert(
    fc.property(randomLife, fc.constantFrom(0, 0, 95), (steps, sample) => {
      const app = testApp({ sample });
      for (const step of steps) {
        const before = app.journal;
        step.run(app);
        const { stamps, achievements, attempts } = app.journal;

        expect(
          before.stamps
            .rows()
            .filter((stamp) => stamps.get(stamp.date) !== stamp)
        ).toEqual([]);
        expect(
          before.achievements
            .rows()
            .filter((each) => achievements.get(each.id) !== each)
        ).toEqual([]);
        expect(attempts.rows().filter(({ date }) => !stamps.get(date))).toEqual(
          []
        );
        expect(statTotals(app.journal)).toEqual(recount(attempts.rows()));
        expect(evidenceTally(app.journal, ALL_EVIDENCE).partly).toBe(
          attempts.rows().filter((a) => a.fearCameTrue === 'partly').length
        );
      }
      app.actions.flush();
      const inMemory = app.journal;
      app.restart();
      expect(app.journal).toEqual(inMemory);
    }),
    { seed: 3, numRuns: 60 }
  );
});

it('brings any journal back identical from export, Delete all data and import', async () => {
  await fc.assert(
    fc.asyncProperty(randomLife, async (steps) => {
      const app = testApp();
      steps.forEach((step) => step.run(app));
      const before = contents(app.journal);
      const text = await app.exported();

      app.actions.deleteAllData();
      expect(await app.import(text)).toBe(true);
      app.restart();
      expect(contents(app.journal)).toEqual(before);
    }),
    { seed: 4, numRuns: 60 }
  );
});
