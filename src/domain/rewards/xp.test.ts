import { form, QUEST, testApp } from '@test/test-app';

import { statTotals, totalXp } from './totals';
import { levelAt, questXp } from './xp';

const earned = (app) =>
  Object.fromEntries(
    statTotals(app.journal)
      .filter(({ xp }) => xp > 0)
      .map(({ stat, xp }) => [stat, xp])
  );

describe('the XP table', () => {
  it('difficulty 3, fear 8, no', () => {
    const app = testApp();
    expect(
      questXp(app.log(QUEST.professional3, { fearLevel: 8, outcome: 'no' }))
    ).toBe(40);
    expect(earned(app)).toEqual({ professional: 40, resilience: 5 });
    expect(totalXp(app.journal)).toBe(45);
  });

  it.each(['yes', 'mixed'])('the same, edited to %s', (outcome) => {
    const app = testApp();
    const attempt = app.log(QUEST.professional3, {
      fearLevel: 8,
      outcome: 'no',
    });
    app.actions.editAttempt(attempt, form({ fearLevel: 8, outcome }));
    expect(earned(app)).toEqual({ professional: 35 });
  });

  it('difficulty 1, fear 6, no, on a Resilience quest', () => {
    const app = testApp();
    expect(
      questXp(app.log(QUEST.resilience1, { fearLevel: 6, outcome: 'no' }))
    ).toBe(15);
    expect(earned(app)).toEqual({ resilience: 20 });
  });

  it("any difficulty or fear, didn't happen", () => {
    const app = testApp();
    app.log(QUEST.professional5, { fearLevel: 10, outcome: 'didnt_happen' });
    expect(earned(app)).toEqual({ professional: 2 });
    expect(app.journal.stamps.size).toBe(1);
  });

  it('from the watch, difficulty 2, yes, then completed with fear 7', async () => {
    const app = testApp();
    await app.phone.services.glance.publish({ quest: { id: QUEST.boldness2 } });
    app.phone.services.glance.logOnWatch('yes');
    await app.actions.drainInbox();
    expect(earned(app)).toEqual({ boldness: 20 });

    app.actions.editAttempt(app.journal.attempts.last, form({ fearLevel: 7 }));
    expect(earned(app)).toEqual({ boldness: 25 });
  });
});

it.each([
  [0, 1, 50],
  [49, 1, 1],
  [50, 2, 150],
  [199, 2, 1],
  [200, 3, 250],
  [527, 4, 273],
])('%i XP is level %i, with %i to go', (xp, level, toNext) => {
  expect(levelAt(xp)).toMatchObject({ level, toNext });
});
