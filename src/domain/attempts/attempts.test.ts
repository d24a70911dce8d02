import { form, QUEST, testApp } from '@test/test-app';

import { totalXp } from '../rewards/totals';
import { openPrediction, openPredictions } from './predictions';

const stampDates = (app) =>
  app.journal.stamps.rows().map((stamp) => stamp.date);
const A_NO = { fearLevel: 8, outcome: 'no' };

describe('going in', () => {
  it('keeps one prediction a quest through a restart, sets it current and earns nothing', () => {
    const app = testApp();
    app.goIn(QUEST.boldness2, 'First thought');
    app.goIn(QUEST.boldness2, 'Second thought');
    app.restart();

    expect(app.journal.predictions.rows()).toMatchObject([
      { fearText: 'Second thought', date: '2027-01-21' },
    ]);
    expect(app.journal.settings.currentQuestId).toBe(QUEST.boldness2);
    expect([totalXp(app.journal), app.journal.stamps.size]).toEqual([0, 0]);
  });

  it('follows an edit of its quest, as a saved attempt does not, and can be finished after a deletion', () => {
    const app = testApp();
    app.createQuest('own', { title: 'As it was', difficulty: 4 });
    app.log('own');
    app.goIn('own');
    app.actions.deleteQuest(
      app.createQuest('own', { title: 'Edited', difficulty: 1 })
    );
    app.actions.logAttempt(
      openPrediction(app.journal, 'own'),
      form({ date: '2027-01-21' })
    );

    expect(app.journal.attempts.rows()).toMatchObject([
      { questTitle: 'As it was', difficulty: 4 },
      { questTitle: 'Edited', difficulty: 1 },
    ]);
    expect(openPredictions(app.journal)).toEqual([]);
  });
});

describe('logging', () => {
  it('after midnight, stamps yesterday and not today', () => {
    const app = testApp({ at: '2027-01-22T01:00Z' });
    app.log(QUEST.boldness2, { date: '2027-01-21' });
    expect(stampDates(app)).toEqual(['2027-01-21']);
  });

  it("keeps the first attempt on the day's one stamp", () => {
    const app = testApp();
    const first = app.log();
    expect(app.state.reward.isNewStamp).toBe(true);
    app.log();
    expect(app.state.reward.isNewStamp).toBe(false);
    expect(app.journal.stamps.rows()).toEqual([
      { date: '2027-01-21', firstAttemptId: first.id },
    ]);
  });

  it.each([
    { logged: QUEST.boldness2, outcome: 'no', current: null, liveUntil: null },
    {
      logged: QUEST.boldness2,
      outcome: 'didnt_happen',
      current: QUEST.boldness2,
      liveUntil: null,
    },
    {
      logged: QUEST.resilience1,
      outcome: 'no',
      current: QUEST.boldness2,
      liveUntil: '2027-01-21T20:00:00.000Z',
    },
  ])(
    '$outcome on $logged leaves $current current',
    ({ logged, outcome, current, liveUntil }) => {
      const app = testApp();
      app.actions.setCurrent(QUEST.boldness2);
      app.log(logged, { outcome });
      expect([
        app.journal.settings.currentQuestId,
        app.journal.device.liveUntil,
      ]).toEqual([current, liveUntil]);
    }
  );
});

describe('editing and deleting', () => {
  function checkedIn() {
    const app = testApp();
    const attempt = app.log(QUEST.professional3, {
      ...A_NO,
      fearCameTrue: 'no',
      note: 'Breathe first',
    });
    app.visit('2027-01-22T09:00Z');
    app.actions.checkIn(attempt.id, { rating: 1, text: '' });
    return { app, attempt };
  }

  it("to didn't happen clears two answers, and keeps the text, date and check-in", () => {
    const { app, attempt } = checkedIn();
    app.actions.editAttempt(
      attempt,
      form({
        outcome: 'didnt_happen',
        fearCameTrue: 'no',
        actualText: 'I left',
        date: '2027-01-22',
      })
    );

    expect(app.journal.attempts.rows()).toMatchObject([
      {
        actualDiscomfort: null,
        fearCameTrue: null,
        actualText: 'I left',
        date: '2027-01-21',
      },
    ]);
    expect(totalXp(app.journal)).toBe(2);
    expect(app.journal.journalEntries.rows()).toMatchObject([
      { body: 'Breathe first', attemptId: attempt.id },
    ]);
    expect(app.journal.checkIns.size).toBe(1);
  });

  it('removes the XP, check-in and drafts, and keeps the note, stamp and achievements', () => {
    const { app, attempt } = checkedIn();
    app.drafts.write(`attempt-edit/${attempt.id}`, {
      actualText: 'Half a thought',
    });
    app.actions.deleteAttempt(attempt);

    expect([totalXp(app.journal), app.journal.checkIns.size]).toEqual([0, 0]);
    expect(app.drafts.read(`attempt-edit/${attempt.id}`)).toBeUndefined();
    expect(app.journal.journalEntries.rows()).toMatchObject([
      { body: 'Breathe first', attemptId: null },
    ]);
    expect(stampDates(app)).toEqual(['2027-01-21']);
    expect(app.journal.achievements.rows().map(({ id }) => id)).toEqual([
      'first-attempt',
      'first-no',
      'high-fear',
    ]);
  });

  it('undo: log, delete and log again gives 45 XP and one stamp', () => {
    const app = testApp();
    app.actions.deleteAttempt(app.log(QUEST.professional3, A_NO));
    app.log(QUEST.professional3, A_NO);
    expect([totalXp(app.journal), app.journal.stamps.size]).toEqual([45, 1]);
  });
});
