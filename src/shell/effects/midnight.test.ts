import { testApp } from '@test/test-app';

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
