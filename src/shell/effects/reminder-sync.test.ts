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
  app.createQuest('own', { title: 'A secret' });
  app.log('own', { fearText: 'A secret', note: 'A secret' });
  app.goIn(QUEST.boldness2, 'A secret');
  await settle();
  expect(scheduled(app)).toHaveLength(27);
  expect(JSON.stringify(app.world.scheduled)).not.toMatch(/secret|table/);
});

it('takes turns among its wordings', async () => {
  const app = await remindedAtSix();
  const titles = Object.values(app.world.scheduled).map(({ title }) => title);
  expect(new Set(titles.slice(0, 5)).size).toBe(5);
  expect(titles.slice(5, 10)).toEqual(titles.slice(0, 5));

  const nudges = new Set();
  for (const day of [21, 22, 23]) {
    app.visit(`2027-01-${day}T13:00Z`);
    app.log();
    await settle();
    nudges.add(app.world.scheduled[`check-in:2027-01-${day + 1}`].title);
  }
  expect(nudges.size).toBe(3);
});

describe('a reminder in the tray', () => {
  async function trayAt(app, time) {
    if (time) app.visit(time);
    await settle();
    return Object.keys(app.world.tray);
  }

  it('stays until the attempt is saved', async () => {
    const app = await remindedAtSix();
    expect(await trayAt(app, '2027-01-21T19:00Z')).toEqual([
      'daily:2027-01-21',
    ]);
    app.log();
    expect(await trayAt(app)).toEqual([]);
  });

  it('stays until the check-in is saved', async () => {
    const app = await remindedAtSix();
    const { id } = app.log();
    await settle();
    expect(await trayAt(app, '2027-01-22T19:00Z')).toEqual([
      'check-in:2027-01-22',
    ]);
    app.actions.checkIn(id, { rating: 1, text: '' });
    expect(await trayAt(app)).toEqual([]);
  });

  it("goes when it is another day's, and leaves the ongoing notification", async () => {
    const app = await remindedAtSix();
    const ongoing = 'expo-notifications://foreign_notifications?id=1';
    app.phone.world.setState({ tray: { [ongoing]: {} } });
    expect(await trayAt(app, '2027-01-23T19:00Z')).toEqual([
      ongoing,
      'daily:2027-01-23',
    ]);
  });
});

describe('a failure to schedule', () => {
  it('is known until a later try works, and is not tried over and over', async () => {
    const app = testApp({ effects: true });
    const schedule = jest.spyOn(app.phone.services.notifier, 'schedule');
    app.phone.world.setState({ doesSchedulingFail: true });
    app.actions.changeSettings({ reminderTime: '18:00' });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.state.hasSchedulingFailed).toBe(true);
    expect(schedule).toHaveBeenCalledTimes(28);

    app.actions.retryScheduling();
    await settle();
    expect(app.state.hasSchedulingFailed).toBe(true);

    app.phone.world.setState({ doesSchedulingFail: false });
    app.actions.retryScheduling();
    await settle();
    expect(app.state.hasSchedulingFailed).toBe(false);
    expect(scheduled(app)).toHaveLength(28);
  });

  it('includes a system that will not say what it has', async () => {
    const app = await remindedAtSix();
    jest
      .spyOn(app.phone.services.notifier, 'scheduledIds')
      .mockRejectedValue(new Error('Failed to fetch'));
    app.log();
    await settle();
    expect(app.state.hasSchedulingFailed).toBe(true);
  });
});
