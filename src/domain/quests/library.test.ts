import { testApp } from '@test/test-app';

import { questsFrom } from './catalog';
import { searchLibrary, WHOLE_LIBRARY } from './library';

const find = (state, filter) =>
  searchLibrary(state, { ...WHOLE_LIBRARY, ...filter });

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
