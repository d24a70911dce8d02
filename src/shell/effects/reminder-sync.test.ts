import { QUEST, settle, testApp } from '@test/test-app';

const scheduled = (app) =>
  Object.entries(app.world.scheduled)
    .map(([id, { time }]) => `${time.slice(0, 16)} ${id.split(':')[0]}`)
    .sort();

async function remindedAtSix(options) {
  const app = testApp({ effects: true, ...options });
  app.actions.changeSettings({ reminderTime: '18:00' });
  await settle();
  return app;
}

it('schedules one a day for 28 days, and none without a time', async () => {
  const app = await remindedAtSix();
  expect(scheduled(app)).toHaveLength(28);
  expect([scheduled(app)[0], scheduled(app)[27]]).toEqual([
    '2027-01-21T18:00 daily',
    '2027-02-17T18:00 daily',
  ]);

  app.actions.changeSettings({ reminderTime: null });
  await settle();
  expect(scheduled(app)).toEqual([]);
});

it("needless reminder: after an attempt at noon, the next is tomorrow's one nudge", async () => {
  const app = await remindedAtSix();
  app.log();
  await settle();
  expect(scheduled(app).slice(0, 2)).toEqual([
    '2027-01-22T18:00 check-in',
    '2027-01-23T18:00 daily',
  ]);
});

it('drops the nudge once the check-in is done, and never schedules the past', async () => {
  const app = await remindedAtSix();
  const { id } = app.log();
  app.visit('2027-01-22T09:00Z');
  app.actions.checkIn(id, { rating: 1, text: '' });
  await settle();
  expect(scheduled(app)[0]).toBe('2027-01-22T18:00 daily');

  app.visit('2027-01-22T18:00Z');
  await settle();
  expect(scheduled(app)[0]).toBe('2027-01-23T18:00 daily');
});

it('moves to local time after travel', async () => {
  const app = await remindedAtSix();
  app.visit('2027-01-21T13:00Z', 'America/New_York');
  await settle();
  expect(scheduled(app).filter((line) => line.includes('T23:00'))).toHaveLength(
    28
  );
});

it('schedules nothing while denied, and all once permission is given in the system settings', async () => {
  const app = testApp({ effects: true });
  app.phone.world.setState({ permission: 'denied' });
  app.actions.changeSettings({ reminderTime: '18:00' });
  await settle();
  expect([app.state.permission, scheduled(app).length]).toEqual(['denied', 0]);

  app.phone.world.setState({ permission: 'granted' });
  app.phone.setInFront(true);
  await settle();
  expect([app.state.permission, scheduled(app).length]).toEqual([
    'granted',
    28,
  ]);
});

it("holds no quest title and none of the person's words", async () => {
  const app = await remindedAtSix();
  app.log(QUEST.boldness2, { fearText: 'A secret' });
  app.goIn(QUEST.boldness2, 'A secret');
  await settle();
  expect(
    new Set(
      Object.values(app.world.scheduled).map(
        ({ title, body }) => `${title} ${body}`
      )
    )
  ).toEqual(
    new Set([
      "Room for one small ask? Today's quests are here whenever you are.",
      'A moment to look back How does yesterday look now?',
    ])
  );
});
