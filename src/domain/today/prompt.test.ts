import { QUEST, testApp } from '@test/test-app';

import { findJourney } from '../quests/catalog';
import { todaysPrompt, welcomeTitle } from './prompt';

const kind = (app) => todaysPrompt(app.state)?.kind;

it.each([
  ['a current quest', (app) => app.actions.setCurrent(QUEST.boldness2)],
  ['an attempt', (app) => app.log()],
  ['a dismissal', (app) => app.actions.dismissPrompt('first-hint')],
])('explains the loop until %s', (_, act) => {
  const app = testApp();
  expect(kind(app)).toBe('first-hint');
  act(app);
  expect(kind(app)).toBeUndefined();
});

it('welcomes back after seven days, with an attempt that really went better', () => {
  const app = testApp();
  const wentWell = app.log();
  app.log(QUEST.boldness2, { fearCameTrue: 'yes' });
  app.actions.checkIn(app.log().id, { rating: 9, text: '' });
  app.log(QUEST.boldness2, { fearLevel: 10, actualDiscomfort: 9 });
  app.visit('2027-01-27T09:00Z');
  expect(kind(app)).toBeUndefined();
  app.visit('2027-02-03T09:00Z');
  expect(todaysPrompt(app.state)).toEqual({ kind: 'welcome-back', wentWell });
  app.visit('2027-02-04T09:00Z');
  expect(kind(app)).toBeUndefined();
});

it('counts stamps in the welcome, and never none', () => {
  expect([0, 1, 10].map(welcomeTitle)).toEqual([
    'Good to see you',
    'Your stamp is still here',
    'Your 10 stamps are still here',
  ]);
});

it("offers a journey's step up within the areas, and again a week after it is dismissed", () => {
  const app = testApp();
  for (const id of findJourney('heard-at-work').questIds.slice(0, 5))
    app.log(id, { actualDiscomfort: 5 });
  expect(todaysPrompt(app.state).quest.title).toBe('Put your name forward');

  app.actions.dismissPrompt('step-up');
  app.visit('2027-01-27T09:00Z');
  expect(kind(app)).toBeUndefined();
  app.visit('2027-01-28T09:00Z');
  expect(kind(app)).toBe('step-up');
  app.actions.changeSettings({ areas: ['everyday'] });
  expect(kind(app)).toBeUndefined();
});

it('offers the next difficulty after three easy attempts at this one, counted anew after a dismissal or a change', () => {
  const app = testApp();
  const after = (actualDiscomfort, id = QUEST.professional3) =>
    app.log(id, { actualDiscomfort }) && kind(app);
  expect([after(4), after(3), after(3), after(9, QUEST.resilience1)]).toEqual(
    Array(4).fill(undefined)
  );
  after(0);
  expect([todaysPrompt(app.state), app.journal.settings.difficulty]).toEqual([
    { kind: 'harder', difficulty: 3 },
    2,
  ]);

  app.actions.dismissPrompt('harder');
  expect([after(1), after(1), after(1)]).toEqual([
    undefined,
    undefined,
    'harder',
  ]);
  app.actions.changeSettings({ difficulty: 3 });
  expect(kind(app)).toBeUndefined();
});

it('offers no higher difficulty when one of the three looks hard a day later', () => {
  const app = testApp();
  const [{ id }] = [app.log(), app.log(), app.log()];
  expect(kind(app)).toBe('harder');
  app.actions.checkIn(id, { rating: 7, text: '' });
  expect(kind(app)).toBeUndefined();
});
