import { settle, testApp } from '@test/test-app';

it('turns the day and its list over at local midnight while the app is open', async () => {
  const app = testApp({
    at: '2027-01-21T23:59:15+08:00',
    zone: 'Asia/Singapore',
    effects: true,
  });
  await jest.advanceTimersByTimeAsync(44_000);
  expect(app.state.today).toBe('2027-01-21');
  await jest.advanceTimersByTimeAsync(1_000);
  expect([app.state.today, app.journal.device.dayList.date]).toEqual([
    '2027-01-22',
    '2027-01-22',
  ]);
});

it('follows a zone that changes with the app in front, and rests while none does', async () => {
  const app = testApp({ effects: true });
  app.actions.changeSettings({ reminderTime: '18:00' });
  await settle();
  const { wallClock } = app.state;
  const publish = jest.spyOn(app.phone.services.glance, 'publish');
  await jest.advanceTimersByTimeAsync(90_000);
  expect(app.state.wallClock).toBe(wallClock);
  expect(publish).not.toHaveBeenCalled();

  app.phone.world.setState({ zone: 'Europe/Paris' });
  await jest.advanceTimersByTimeAsync(31_000);
  expect(app.state.wallClock.at('2027-01-21T12:00Z').getHours()).toBe(13);
  expect(app.world.scheduled['daily:2027-01-21'].time).toBe(
    '2027-01-21T17:00:00.000Z'
  );
  expect(publish).toHaveBeenCalledTimes(1);
});
