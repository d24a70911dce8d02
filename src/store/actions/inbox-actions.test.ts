import record from '@test/fixtures/inbox-record.json';
import { form, QUEST, testApp } from '@test/test-app';

import { recentlyIncomplete } from '@/domain/attempts/incomplete';
import {
  openPredictions,
  predictionBehind,
} from '@/domain/attempts/predictions';
import { questsFrom } from '@/domain/quests/catalog';

const file = (fields = {}, name = 'tap.json') => ({
  name,
  text: JSON.stringify({ ...record, ...fields }),
});

async function deliver(app, ...files) {
  app.phone.services.glance.deliver(files);
  await app.actions.drainInbox();
  return app.journal.attempts.findLast((attempt) => attempt.source === 'watch');
}

it('stores a late tap on its own date, with no fear or ratings, and shows it on Today for 7 days', async () => {
  const app = testApp({ at: '2027-01-27T09:00Z' });
  expect(await deliver(app, file())).toMatchObject({
    date: '2027-01-21',
    fearText: '',
    fearLevel: null,
    actualDiscomfort: null,
    difficulty: 2,
    needsCompletion: true,
  });
  expect(app.journal.stamps.rows()).toMatchObject([{ date: '2027-01-21' }]);
  expect(app.world.inbox).toEqual([]);

  expect(recentlyIncomplete(app.state)).toHaveLength(1);
  app.visit('2027-01-28T09:00Z');
  expect(recentlyIncomplete(app.state)).toHaveLength(0);
});

it('counts a record once, in any letter case, and even after its attempt is deleted', async () => {
  const app = testApp();
  const attempt = await deliver(
    app,
    file(),
    file({ id: record.id.toLowerCase() }, 'again.json')
  );
  expect(app.journal.attempts.size).toBe(1);

  app.actions.deleteAttempt(attempt);
  app.restart();
  expect(await deliver(app, file())).toBeUndefined();
});

it('does not undo a completion when the record comes again on a restored phone', async () => {
  const old = testApp();
  old.actions.editAttempt(await deliver(old, file()), form());
  const app = testApp();
  await app.import(await old.exported());
  expect(await deliver(app, file())).toMatchObject({
    fearText: "They'll laugh",
    needsCompletion: false,
  });
});

it('sets malformed records aside, and takes the others', async () => {
  const app = testApp();
  const bad = [
    { name: 'a', text: '{"id":' },
    file({ outcome: 'maybe' }, 'b'),
    file({ date: '2027-02-30' }, 'c'),
  ];
  await deliver(app, ...bad, file());
  expect([
    app.journal.attempts.size,
    app.world.inbox,
    app.world.setAside,
  ]).toEqual([1, [], bad]);
});

it.each([
  ['own', 'Ask Sam'],
  [questsFrom('career')[0].id, questsFrom('career')[0].title],
  ['never-heard-of', 'An earlier quest'],
])(
  'keeps a tap on the deleted, locked or unknown quest %s',
  async (questId, questTitle) => {
    const app = testApp();
    app.actions.deleteQuest(app.createQuest('own'));
    expect(await deliver(app, file({ questId }))).toMatchObject({
      questId,
      questTitle,
    });
  }
);

it('leaves a record in the inbox until it can be saved', async () => {
  const app = testApp();
  app.phone.world.setState({ isDiskFull: true });
  expect(await deliver(app, file())).toBeUndefined();
  expect(app.state.toast.text).toBe(
    "The attempt from your watch is waiting, and will be added as soon as it can be saved. There's no need to log it again."
  );
  app.phone.world.setState({ isDiskFull: false });
  expect(await deliver(app)).toMatchObject({ outcome: 'yes' });
});

it('neither loses nor doubles one after a kill between the save and the acknowledgement', async () => {
  const app = testApp();
  jest
    .spyOn(app.phone.services.glance, 'acknowledge')
    .mockRejectedValueOnce(new Error('Killed'));
  await deliver(app, file());
  expect(app.world.inbox).toHaveLength(1);

  app.restart();
  await deliver(app);
  expect([app.journal.attempts.size, app.world.inbox]).toEqual([1, []]);
});

it('fills the form from a prediction made before the tap, and leaves a later one waiting', async () => {
  const app = testApp();
  const waiting = () =>
    openPredictions(app.journal).map((each) => each.fearText);
  app.goIn(QUEST.boldness2, 'Before the tap');
  app.visit('2027-01-21T13:00Z');
  const attempt = await deliver(app, file());
  expect([waiting(), app.journal.settings.currentQuestId]).toEqual([[], null]);

  app.goIn(QUEST.boldness2, 'After the tap');
  expect(predictionBehind(app.journal, attempt).fearText).toBe(
    'Before the tap'
  );
  app.actions.editAttempt(attempt, form());
  expect([waiting(), app.journal.predictions.size]).toEqual([
    ['After the tap'],
    1,
  ]);
});

it('leaves alone a quest set current after a tap that arrives late', async () => {
  const app = testApp({ at: '2027-01-21T13:00Z' });
  app.goIn(QUEST.boldness2);
  const attempt = await deliver(app, file());
  expect(app.journal.settings.currentQuestId).toBe(QUEST.boldness2);
  expect([
    openPredictions(app.journal).length,
    predictionBehind(app.journal, attempt),
  ]).toEqual([1, undefined]);
});

it('brings a fear typed without going in to the form that completes the tap, once', async () => {
  const app = testApp();
  const key = `attempt/${QUEST.boldness2}`;
  app.drafts.write(key, { fearText: 'A sigh' });
  const { id } = await deliver(app, file());
  app.drafts.write(key, { fearText: 'For next time' });
  await deliver(app, file());
  expect([app.drafts.read(`attempt-edit/${id}`), app.drafts.read(key)]).toEqual(
    [{ fearText: 'A sigh' }, { fearText: 'For next time' }]
  );
});

it.each([
  { outcome: 'no', date: '2027-01-18' },
  { outcome: 'didnt_happen', date: '2027-01-21' },
])(
  'leaves the half-written attempt %j where it is, with its fear',
  async (draft) => {
    const app = testApp();
    const key = `attempt/${QUEST.boldness2}`;
    app.goIn(QUEST.boldness2, 'A sigh');
    app.drafts.write(key, draft);
    await deliver(app, file());
    expect([app.drafts.keys(), app.drafts.read(key)]).toEqual([
      [key],
      { ...draft, fearText: 'A sigh', fearLevel: 7 },
    ]);
  }
);

it("hands over an open form's draft only as it closes, with all that was typed", async () => {
  const app = testApp();
  const key = `attempt/${QUEST.boldness2}`;
  const close = app.actions.holdDraft(QUEST.boldness2);
  app.drafts.write(key, { actualText: 'My' });
  const { id } = await deliver(app, file());
  expect(app.drafts.keys()).toEqual([key]);

  app.drafts.write(key, { actualText: 'My story' });
  close();
  expect([app.drafts.read(key), app.drafts.read(`attempt-edit/${id}`)]).toEqual(
    [undefined, { actualText: 'My story' }]
  );
});

it('keeps a tap with its own prediction, and a later one open, when a clock that ran ahead is corrected', () => {
  const app = testApp({ at: '2037-01-21T11:00Z' });
  app.goIn(QUEST.boldness2, 'One');
  app.actions.quickLog({ id: 'tap', questId: QUEST.boldness2, outcome: 'no' });
  app.goIn(QUEST.boldness2, 'Two');
  app.visit('2027-01-21T12:00Z');
  expect(openPredictions(app.journal)).toMatchObject([{ fearText: 'Two' }]);
  expect(
    predictionBehind(app.journal, app.journal.attempts.last).fearText
  ).toBe('One');
});

it.each(['12:00', '13:00'])(
  'counts a tap at 12:30 after Delete all data on a clock that ran ahead, with the app next opened at %s',
  async (time) => {
    const app = testApp({ at: '2027-01-22T11:00Z' });
    app.actions.deleteAllData();
    app.visit(`2027-01-21T${time}Z`);
    app.actions.changeSettings({ onboarded: true });
    app.visit('2027-01-22T13:00Z');
    expect(await deliver(app, file())).toMatchObject({ date: '2027-01-21' });
  }
);

it('answers a prediction made while the clock ran ahead', async () => {
  const app = testApp({ at: '2037-01-21T11:00Z' });
  app.goIn(QUEST.boldness2);
  app.visit('2027-01-21T12:00Z');
  await deliver(app, file());
  expect([
    openPredictions(app.journal),
    app.journal.settings.currentQuestId,
  ]).toEqual([[], null]);
});

it('moves what was typed for a prediction to the form that completes its tap', async () => {
  const app = testApp();
  app.goIn(QUEST.boldness2);
  app.drafts.write(`attempt/${QUEST.boldness2}`, {
    outcome: 'no',
    actualText: 'My story',
  });
  const { id } = await deliver(app, file());
  expect(app.drafts.read(`attempt-edit/${id}`)).toEqual({
    actualText: 'My story',
  });
  expect(app.drafts.read(`attempt/${QUEST.boldness2}`)).toBeUndefined();
});

it('keeps a prediction until the last tap after it is completed', async () => {
  const app = testApp();
  app.goIn(QUEST.boldness2);
  app.actions.quickLog({
    id: 'earlier',
    questId: QUEST.boldness2,
    outcome: 'didnt_happen',
  });
  await deliver(app, file());
  const left = app.journal.attempts.rows().map((tap) => {
    app.actions.editAttempt(tap, form());
    return app.journal.predictions.size;
  });
  expect(left).toEqual([1, 0]);
});
