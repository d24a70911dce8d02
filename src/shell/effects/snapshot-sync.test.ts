import snapshot from '@test/fixtures/snapshot.json';
import { QUEST, settle, testApp } from '@test/test-app';

import { glanceFace } from '@/services/glance/glance-face';

async function withCurrentQuest() {
  const app = testApp({ effects: true });
  app.actions.setCurrent(QUEST.boldness2);
  app.log(QUEST.resilience1);
  await settle();
  return app;
}

it('publishes the snapshot that native code expects', async () => {
  expect((await withCurrentQuest()).world.snapshot).toEqual(snapshot);
});

it('stale glance: today is no longer stamped after midnight, with the app closed', async () => {
  const app = await withCurrentQuest();
  app.close();
  expect(
    ['2027-01-21', '2027-01-22'].map(
      (date) => glanceFace(app.world.snapshot, date).stampedToday
    )
  ).toEqual([true, false]);
});

it('ends the live activity after 8 hours, and keeps the quest', async () => {
  const app = await withCurrentQuest();
  app.visit('2027-01-21T20:00Z');
  await settle();
  expect(app.world.snapshot).toEqual({ ...snapshot, liveUntil: null });
});

it("keeps a custom quest's title and the person's fear to itself", async () => {
  const app = testApp({ effects: true });
  app.createQuest('own', { title: 'A secret' });
  app.goIn('own', 'A secret');
  await settle();
  expect(app.world.snapshot.quest).toEqual({
    id: 'own',
    title: 'Your own quest',
    difficulty: 2,
  });
  expect(JSON.stringify(app.world)).not.toContain('secret');
});

it('publishes on the way out, without waiting for a timer', async () => {
  const app = await withCurrentQuest();
  app.actions.setCurrent(QUEST.resilience1);
  app.phone.setInFront(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.world.snapshot.quest.id).toBe(QUEST.resilience1);
});

it('follows today once a clock that stood in 2037 is corrected', async () => {
  const app = await withCurrentQuest();
  app.visit('2037-01-22T12:00Z');
  app.log(QUEST.resilience1);
  app.actions.setCurrent(QUEST.professional3);
  await settle();
  expect(app.world.snapshot.liveUntil).toMatch(/^2037/);

  app.visit('2027-01-23T12:00Z');
  await settle();
  expect(app.world.snapshot).toMatchObject({
    quest: { id: QUEST.professional3 },
    stampCount: 2,
    lastStampDate: '2027-01-21',
    liveUntil: null,
  });
});

it('keeps a stamp that travel west has put a day ahead', async () => {
  const app = testApp({
    at: '2027-02-10T01:00Z',
    zone: 'Asia/Singapore',
    effects: true,
  });
  app.log();
  app.visit('2027-02-10T02:00Z', 'America/Los_Angeles');
  await settle();
  expect([app.state.today, app.world.snapshot.lastStampDate]).toEqual([
    '2027-02-09',
    '2027-02-10',
  ]);
});
