import { QUEST, testApp } from '@test/test-app';

import { bannerCheckIns, checkInStatusOn, dueCheckIns } from './check-ins';

const banner = ({ state }) =>
  bannerCheckIns(state.journal, state.today, state.justLoggedIds);

it.each([
  ['2027-01-21T23:59Z', 0, 'pending'],
  ['2027-01-22T00:00Z', 1, 'pending'],
  ['2027-01-28T23:59Z', 1, 'pending'],
  ['2027-01-29T00:00Z', 0, 'expired'],
])('at %s, %i is due and the status is %s', (time, due, status) => {
  const app = testApp();
  const attempt = app.log();
  app.visit(time);
  expect(banner(app)).toHaveLength(due);
  expect(checkInStatusOn(app.journal, app.state.today)(attempt)).toBe(status);
});

it('takes the newest day first, then the highest fear', () => {
  const app = testApp();
  const log = (date, fearLevel) =>
    app.log(QUEST.boldness2, { date, fearLevel });
  const [old, high, low] = [
    log('2027-01-20', 10),
    log('2027-01-21', 8),
    log('2027-01-21', 2),
  ];
  app.visit('2027-01-22T09:00Z');
  expect(banner(app)).toEqual([high, low, old]);
});

it('hides the banner until tomorrow after one save, and a second save corrects the first', () => {
  const app = testApp();
  const [older, newer] = [app.log(), app.log()];
  app.visit('2027-01-22T09:00Z');
  app.actions.checkIn(newer.id, { rating: 1, text: 'Fine' });
  expect(banner(app)).toEqual([]);

  app.visit('2027-01-23T09:00Z');
  app.actions.checkIn(newer.id, { rating: 9, text: 'Not fine' });
  expect(banner(app)).toEqual([older]);
  expect(app.journal.checkIns.rows()).toMatchObject([
    { rating: 9, text: 'Not fine', createdAt: '2027-01-22T09:00:00.000Z' },
  ]);
  expect(checkInStatusOn(app.journal, '2027-06-01')(newer)).toBe('done');
});

it.each([
  ['18:8 19:10 20:8', true],
  ['17:1 18:8 19:10 20:8', true],
  ['18:8 20:10 20:8', false],
  ['17:9 18:9 19:7 20:9', false],
])('after the days and ratings %s, has mentioned support: %s', (run, told) => {
  const app = testApp();
  for (const [day, rating] of run.split(' ').map((each) => each.split(':'))) {
    const { id } = app.log(QUEST.boldness2, { date: `2027-01-${day}` });
    app.actions.checkIn(id, { rating: Number(rating), text: '' });
  }
  expect(app.journal.settings.toldOfSupport).toBe(told);
});

it('raises the banner for an attempt just logged for yesterday only at the next open', () => {
  const app = testApp();
  app.log(QUEST.boldness2, { date: '2027-01-20' });
  expect(banner(app)).toHaveLength(0);
  app.visit('2027-01-21T12:30Z');
  expect(banner(app)).toHaveLength(1);
});

it('hides the banner until tomorrow after Not now', () => {
  const app = testApp();
  app.log();
  app.visit('2027-01-22T09:00Z');
  app.actions.putOffCheckIn();
  app.restart();
  expect(banner(app)).toHaveLength(0);
  expect(dueCheckIns(app.journal, '2027-01-22')).toHaveLength(1);
  app.visit('2027-01-23T00:01Z');
  expect(banner(app)).toHaveLength(1);
});

it('travel: the attempt and stamp keep their date, and no check-in is due', () => {
  const app = testApp({ at: '2027-02-10T09:00+08:00', zone: 'Asia/Singapore' });
  app.log();
  app.visit('2027-02-10T10:00+08:00', 'America/Los_Angeles');

  expect(app.state.today).toBe('2027-02-09');
  expect([
    app.journal.attempts.last.date,
    app.journal.stamps.last.date,
  ]).toEqual(['2027-02-10', '2027-02-10']);
  expect(banner(app)).toEqual([]);
});

it('clock change: a check-in is due 90 minutes later, on the next date', () => {
  const app = testApp({
    at: '2027-03-14T23:00-04:00',
    zone: 'America/New_York',
  });
  app.log();
  app.visit('2027-03-15T00:30-04:00');
  expect(banner(app)).toMatchObject([{ date: '2027-03-14' }]);
});
