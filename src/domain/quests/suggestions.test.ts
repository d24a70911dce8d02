import { QUEST, testApp } from '@test/test-app';
import * as fc from 'fast-check';

import { shiftDays } from '../calendar/dates';
import { EMPTY_JOURNAL } from '../journal/empty-journal';
import { withSettings } from '../journal/journal';
import { JOURNEYS } from './catalog';
import { overflowIds, planDay, suggestedIds } from './suggestions';

const list = (app) => suggestedIds(app.journal);
const [FIRST, SECOND, THIRD] = JOURNEYS.map((journey) => journey.questIds);
const TOMORROW = '2027-01-22T08:00Z';

const plan = (day, difficulty) =>
  suggestedIds(
    planDay({
      journal: withSettings(EMPTY_JOURNAL, { onboarded: true, difficulty }),
      today: shiftDays('2027-01-01', day),
      packs: [],
    })
  );

it('always holds three different free quests within one of the difficulty', () => {
  const app = testApp();
  fc.assert(
    fc.property(
      fc.nat(3_000),
      fc.integer({ min: 1, max: 5 }),
      (day, difficulty) => {
        const fitting = [...new Set(plan(day, difficulty))]
          .map(app.quest)
          .filter(
            (quest) =>
              quest.source === 'free' &&
              Math.abs(quest.difficulty - difficulty) <= 1
          );
        expect(fitting).toHaveLength(3);
      }
    ),
    { seed: 2 }
  );
});

it('spreads a year of picks over every candidate', () => {
  const counts = new Map();
  for (let day = 0; day < 365; day++) {
    for (const id of plan(day, 2).slice(1))
      counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  expect(counts.size).toBe(49);
  expect(Math.max(...counts.values())).toBeLessThan(30);
});

it('is fixed for the day through attempts and restarts, and planned anew for another difficulty', () => {
  const app = testApp();
  const morning = list(app);
  expect(morning[0]).toBe(FIRST[0]);
  app.log(morning[0]);
  app.restart();
  expect(list(app)).toEqual(morning);

  app.actions.changeSettings({ difficulty: 5 });
  expect(list(app).map((id) => app.quest(id).difficulty >= 4)).toEqual([
    true,
    true,
    true,
  ]);
});

describe('slot one', () => {
  it('follows the journey most recently advanced, which a repeat does not do', () => {
    const app = testApp();
    [FIRST[0], THIRD[0], FIRST[0]].forEach((id) => app.log(id));
    app.visit(TOMORROW);
    expect(list(app)[0]).toBe(THIRD[1]);
  });

  it("stays on a step that didn't happen, or whose attempt was deleted", () => {
    const app = testApp();
    app.log(FIRST[0], { outcome: 'didnt_happen' });
    app.actions.deleteAttempt(app.log(FIRST[0]));
    app.visit(TOMORROW);
    expect(list(app)[0]).toBe(FIRST[0]);
  });

  it('goes to the next journey in file order when its step is skipped', () => {
    const app = testApp({ at: '2027-01-08T12:00Z' });
    app.actions.skipQuest(FIRST[0]);
    expect(list(app)[0]).toBe(SECOND[0]);
  });
});

describe('skipping', () => {
  it('refills that slot alone, and brings the quest back tomorrow but not after a second skip', () => {
    const app = testApp();
    const [one, two, three] = list(app);
    app.actions.skipQuest(two);
    expect(list(app)).toEqual([
      one,
      expect.not.stringMatching(`^${two}$`),
      three,
    ]);

    app.visit(TOMORROW);
    expect(list(app)[1]).toBe(two);
    app.actions.skipQuest(two);
    app.visit('2027-01-23T08:00Z');
    expect([...list(app), ...overflowIds(app.state)]).not.toContain(two);
  });

  it('lists the skipped quests that do not fit', () => {
    const app = testApp();
    [QUEST.resilience1, QUEST.boldness2, QUEST.professional3].forEach(
      app.actions.skipQuest
    );
    app.visit(TOMORROW);
    expect(list(app)).toEqual([FIRST[0], QUEST.professional3, QUEST.boldness2]);
    expect(overflowIds(app.state)).toEqual([QUEST.resilience1]);
  });

  it('clears the current quest and keeps its prediction', () => {
    const app = testApp();
    app.goIn(QUEST.boldness2);
    app.actions.skipQuest(QUEST.boldness2);
    expect([
      app.journal.settings.currentQuestId,
      app.journal.predictions.size,
    ]).toEqual([null, 1]);
  });

  it('runs out, then follows custom quests as they are made and deleted', () => {
    const app = testApp();
    while (list(app).length > 0) app.actions.skipQuest(list(app)[0]);
    expect(app.journal.skips.size).toBe(50);

    const own = app.createQuest('own');
    expect(list(app)).toEqual(['own']);
    app.actions.deleteQuest(own);
    expect(list(app)).toEqual([]);
  });
});
