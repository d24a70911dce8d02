import { QUEST, testApp } from '@test/test-app';

import { shiftDays } from '../calendar/dates';
import { EMPTY_JOURNAL } from '../journal/empty-journal';
import { withSettings } from '../journal/journal';
import { PACK_IDS } from '../purchases/products';
import { todaysPrompt } from '../today/prompt';
import { toggleArea } from './areas';
import { BUNDLED_QUESTS, findBundled, findJourney } from './catalog';
import { dailyDraw } from './daily-draw';
import { journeyLabel } from './next-on-journeys';
import {
  planDay,
  suggestedIds,
  tickingTry,
  whyNoSuggestions,
} from './suggestions';

const AT_WORK = findJourney('heard-at-work').questIds;
const list = (app) => suggestedIds(app.journal);
const onDay = (app, day) => app.visit(`${shiftDays('2027-01-21', day)}T09:00Z`);

it('keeps the last area on', () => {
  expect(toggleArea(['dating'], 'everyday')).toEqual(['everyday', 'dating']);
  expect(toggleArea(['work', 'dating'], 'dating')).toEqual(['work']);
  expect(toggleArea(['work'], 'work')).toBeNull();
});

it.each([
  [['work'], AT_WORK[0]],
  [['dating'], 'tell-a-friend-you-are-looking'],
])('narrows to %j at once, led by %s', (areas, first) => {
  const app = testApp();
  app.actions.changeSettings({ areas });
  expect(list(app)[0]).toBe(first);
  expect(list(app).map((id) => app.quest(id).category)).toEqual(
    Array(3).fill(areas[0])
  );
});

it.each([
  ['the first suggestion', 1],
  ['every suggestion', 3],
])(
  'with Work alone, 42 days of the prompt or %s stay at work and reach the ask for more pay',
  (_, count) => {
    const app = testApp();
    app.actions.changeSettings({ areas: ['work'] });
    const categories = [];
    for (let day = 1; day <= 42; day++) {
      onDay(app, day);
      categories.push(...list(app).map((id) => app.quest(id).category));
      const stepUp = todaysPrompt(app.state)?.quest;
      (stepUp ? [stepUp.id] : list(app).slice(0, count)).forEach((id) =>
        app.log(id)
      );
    }
    expect(categories).toEqual(Array(126).fill('work'));
    expect(
      app.journal.attempts.rows().map((each) => each.questTitle)
    ).toContain('Ask to be paid more');
  }
);

it.each([1, 2, 3, 4, 5])(
  'draws no life event in a year at difficulty %i',
  (difficulty) => {
    const journal = withSettings(EMPTY_JOURNAL, {
      onboarded: true,
      difficulty,
    });
    const drawn = [[], PACK_IDS].flatMap((packs) =>
      Array.from({ length: 365 }, (_, day) =>
        suggestedIds(
          planDay({ journal, packs, today: shiftDays('2027-01-01', day) })
        )
      ).flat()
    );
    expect(drawn).toHaveLength(2 * 365 * 3);
    expect(drawn.filter((id) => findBundled(id).lifeEvent)).toEqual([]);
  }
);

it.each([
  [QUEST.boldness2, 3],
  [QUEST.professional5, 30],
])(
  'draws %s after the rest for %i days, and a life event last of all',
  (id, days) => {
    const app = testApp();
    app.log(id);
    const lifeEvents = BUNDLED_QUESTS.filter((quest) => quest.lifeEvent);
    const lastOfTheRest = (day) =>
      onDay(app, day) ??
      dailyDraw(app.state, BUNDLED_QUESTS).at(-lifeEvents.length - 1);
    expect(lifeEvents.map((quest) => quest.title)).toContain(
      "End a relationship that isn't right"
    );
    expect([lastOfTheRest(days), lastOfTheRest(days + 1) === id]).toEqual([
      id,
      false,
    ]);
  }
);

it('starts no other journey while a step up waits', () => {
  const app = testApp();
  AT_WORK.slice(0, 5).forEach((id) => app.log(id));
  const journeys = new Set();
  for (let day = 1; day <= 30; day++) {
    onDay(app, day);
    list(app).forEach((id) => journeys.add(app.quest(id).journeyId));
  }
  expect([...journeys].sort()).toEqual(['heard-at-work', null]);
  expect(
    AT_WORK.slice(4).map((id) => journeyLabel(app.journal, app.quest(id)))
  ).toEqual([undefined, 'Heard at work · Step 6 of 7', undefined]);
});

it('hides a quest until it is asked for again, through a backup', async () => {
  const old = testApp();
  old.actions.changeSettings({ areas: ['work'] });
  old.actions.setHidden(AT_WORK[0], true);
  expect(list(old)).not.toContain(AT_WORK[0]);

  const app = testApp();
  await app.import(await old.exported());
  expect(list(app)).not.toContain(AT_WORK[0]);
  app.actions.setHidden(AT_WORK[0], false);
  onDay(app, 1);
  expect(list(app)[0]).toBe(AT_WORK[0]);
});

it('names the areas and hidden quests only when they are why nothing is left', () => {
  const app = testApp();
  app.actions.changeSettings({ areas: ['work'], difficulty: 5 });
  while (list(app).length > 0) app.actions.setHidden(list(app)[0], true);
  expect(whyNoSuggestions(app.state)).toBe(
    "There's nothing left in your areas at this difficulty today. Try another difficulty, or turn on another area. Hidden quests are still in the Library: open one and tap “Suggest this again”."
  );

  const skipper = testApp();
  while (list(skipper).length > 0) skipper.actions.skipQuest(list(skipper)[0]);
  expect(whyNoSuggestions(skipper.state)).toBe(
    "There's nothing left at this difficulty today. Try another, or call it a day."
  );
});

it('ticks a suggestion logged today for an earlier day, but not a back-out, and not tomorrow', () => {
  const app = testApp();
  const [one, two] = list(app);
  const attempt = app.log(one, { date: '2027-01-19' });
  app.log(two, { outcome: 'didnt_happen' });
  app.restart();
  expect([tickingTry(app.state, one), tickingTry(app.state, two)]).toEqual([
    attempt,
    undefined,
  ]);
  onDay(app, 1);
  expect(tickingTry(app.state, one)).toBeUndefined();
});
