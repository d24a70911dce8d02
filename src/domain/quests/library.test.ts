import { testApp } from '@test/test-app';
import * as fc from 'fast-check';

import { wordsOf } from '../words/fold';
import { BUNDLED_QUESTS, questsFrom } from './catalog';
import { searchLibrary, WHOLE_LIBRARY } from './library';
import { indexQuests } from './library-index';

const find = (state, filter) =>
  searchLibrary(state, { ...WHOLE_LIBRARY, ...filter });
const ids = (state, search) => find(state, { search }).map(({ id }) => id);

const ALL_PACKS = ['dating', 'career', 'everyday'];
const withPacks = () => ({ ...testApp().state, packs: ALL_PACKS });

it.each(["zoe's cafe", 'ZOË’S CAFÉ', '  cafe\u0301   zoes ', '“Zoe”'])(
  'finds a title by %j',
  (search) => {
    const app = testApp();
    const own = app.createQuest('own', { title: 'Ask at Zoë’s café' });
    expect(find(app.state, { search })).toEqual([own]);
  }
);

it('takes a search as text, not as a pattern', () => {
  expect(find(testApp().state, { search: '.*(' })).toEqual([]);
});

it('combines filters, and lists open quests before locked ones', () => {
  const found = find(testApp().state, {
    category: 'work',
    stat: 'boldness',
    difficulty: 3,
  });
  expect(found[0].id).toBe('share-a-win');
  expect(
    new Set(found.slice(1).map((q) => `${q.source} ${q.stat} ${q.difficulty}`))
  ).toEqual(new Set(['career boldness 3']));
});

it("searches a pack quest's instructions only once it is owned", () => {
  const { state } = testApp();
  const [quest] = questsFrom('dating');
  expect(find(state, { search: quest.instructions })).toEqual([]);
  expect(
    find({ ...state, packs: ['dating'] }, { search: quest.instructions })
  ).toEqual([quest]);
});

it("lets no word of a locked quest's instructions find it", () => {
  expect(ids(withPacks(), 'fountain')).toEqual(['ask-for-a-refill-of-water']);
  expect(ids(testApp().state, 'fountain')).toEqual([]);
});

it('puts a title before a keyword, and a keyword before instructions', () => {
  const app = testApp();
  app.createQuest('in-instructions', {
    instructions: 'About a refund.',
    difficulty: 1,
  });
  app.createQuest('in-title', { title: 'Chase the refund', difficulty: 5 });

  expect(ids({ ...app.state, packs: ALL_PACKS }, 'refund')).toEqual([
    'in-title',
    'take-something-back',
    'in-instructions',
  ]);
});

it('puts a locked quest first only when it matches clearly better', () => {
  const { state } = testApp();
  expect(ids(state, 'raise')[0]).toBe('ask-for-better-pay');
  expect(ids(state, 'noise')[0]).toBe('knock-about-the-noise');
  expect(ids(state, 'client')[0]).toBe('part-ways-with-a-client');
});

it('knows a category and a stat by name', () => {
  const { state } = testApp();
  expect(ids(state, 'everyday resilience').sort()).toEqual(
    find(state, { category: 'everyday', stat: 'resilience' })
      .map(({ id }) => id)
      .sort()
  );
});

it.each([
  ['Visit the zoo', 'zo', true],
  ['Play the kazoo', 'zoo', false],
  ['Try a hobby', 'hobbies', true],
  ['Share my hobbies', 'hobby', true],
  ['Swim a length', 'swimming', true],
  ['Go swimming', 'swim', true],
  ['Ring a bell', 'bells', true],
  ['Dance in public', 'dancing', true],
  ['Learn my part', 'party', false],
  ['Wash the car', 'care', false],
  ['Hum a tune', 'how to get someone to hum', true],
  ['Ask for $5 off', '$5', true],
  ['Send a 🙂 first', '🙂', true],
  ['店員に質問する', '質問', true],
  ['Спросить дорогу', 'дорог', true],
])('whether %j is found by %j: %s', (title, search, isFound) => {
  const app = testApp();
  app.createQuest('own', { title });
  expect(ids(app.state, search).includes('own')).toBe(isFound);
});

it.each([
  ['boundaries', 'set-a-limit-with-family'],
  ['delegating', 'delegate-a-whole-task'],
])('keeps the quest listed while %j is typed', (word, id) => {
  const { state } = testApp();
  const typed = [...word].map((_, i) => word.slice(0, i + 2));
  expect(typed.filter((search) => !ids(state, search).includes(id))).toEqual(
    []
  );
});

it('offers near matches only when no quest has every word', () => {
  const { state } = testApp();
  expect(ids(state, 'cancel gym')).toEqual(['cancel-and-stay-cancelled']);
  expect(ids(state, 'zebra refund')).toEqual(['take-something-back']);
  expect(ids(state, 'ask for a zebra')).toEqual([]);
});

it('finds every quest by its title, among the first three', () => {
  const state = withPacks();
  const lost = BUNDLED_QUESTS.filter(
    ({ id, title }) => !ids(state, title).slice(0, 3).includes(id)
  );
  expect(lost.map(({ title }) => title)).toEqual([]);
});

it('indexes each bundled quest by the words that fold gives', () => {
  for (const { quest, withAll } of indexQuests(BUNDLED_QUESTS, ALL_PACKS)) {
    const { title, keywords, category, stat, instructions } = quest;
    expect(withAll.match(/(?<= )[^ |,.?]+/g)).toEqual(
      wordsOf([title, ...keywords, category, stat, instructions].join(' '))
    );
  }
});

it('finds a quest of your own by its title, whatever the characters', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'$^*+?.()[]{}|\\/ \naé🙂'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  );
  const app = testApp();
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const title = `Zq ${text}`;
      app.createQuest('own', { title });
      expect(ids(app.state, title)[0]).toBe('own');
    }),
    { seed: 1 }
  );
});
