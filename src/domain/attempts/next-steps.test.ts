import { QUEST, testApp } from '@test/test-app';

import { PACK_IDS } from '../purchases/products';
import { BUNDLED_QUESTS } from '../quests/catalog';
import { nextSteps } from './next-steps';

const ROOM = 'ask-a-question-in-a-meeting';

const steps = (state, questId, { outcome = 'yes', rating = 1 } = {}) =>
  nextSteps(state, { questId, outcome }, rating).map(
    ({ kind, quest }) => `${kind} ${quest.id}`
  );

it.each([
  [ROOM, {}, [`again ${ROOM}`, 'up put-an-idea-forward']],
  [ROOM, { outcome: 'no', rating: 6 }, [`again ${ROOM}`]],
  [QUEST.boldness2, { rating: 7 }, ['smaller name-your-pick']],
  [QUEST.boldness2, { outcome: 'didnt_happen' }, ['smaller name-your-pick']],
  [QUEST.resilience1, { rating: 9 }, []],
  [QUEST.professional3, { outcome: 'mixed' }, []],
  ['name-your-pick', {}, ['again name-your-pick', `up ${QUEST.boldness2}`]],
  ['send-the-first-message', {}, []],
  ['never-heard-of', {}, []],
])('after %s with %j, offers %j', (questId, how, offered) => {
  expect(steps(testApp().state, questId, how)).toEqual(offered);
});

it('leaves out a hidden quest, and never repeats a custom one', () => {
  const app = testApp();
  app.actions.setHidden(ROOM, true);
  app.createQuest('copy', { difficulty: 1 }, app.createQuest('own'));
  expect(steps(app.state, ROOM)).toEqual(['up put-an-idea-forward']);
  expect(steps(app.state, 'copy')).toEqual(['up own']);
});

it.each([[[]], [PACK_IDS]])(
  'with the packs %j, offers no locked quest or life event',
  (packs) => {
    const state = { ...testApp().state, packs };
    const offered = BUNDLED_QUESTS.flatMap(({ id }) =>
      [1, 9].flatMap((rating) =>
        nextSteps(state, { questId: id, outcome: 'yes' }, rating)
      )
    ).map(({ quest }) => quest);
    expect(offered.length).toBeGreaterThan(100);
    expect(
      offered.filter(
        ({ lifeEvent, source }) =>
          lifeEvent || !['free', ...packs].includes(source)
      )
    ).toEqual([]);
  }
);
