import { QUEST, testApp } from '@test/test-app';

import { ownQuests, questsFrom } from './catalog';
import { smallerThan } from './custom-quests';

it('opens the named smaller quest, which becomes current only if the larger was', () => {
  const app = testApp();
  expect(smallerThan(app.state, app.quest(QUEST.boldness2)).quest.id).toBe(
    'name-your-pick'
  );

  app.actions.stepDown(QUEST.boldness2, 'name-your-pick');
  expect(app.journal.settings.currentQuestId).toBeNull();
  app.actions.setCurrent(QUEST.boldness2);
  app.actions.stepDown(QUEST.boldness2, 'name-your-pick');
  expect(app.journal.settings.currentQuestId).toBe('name-your-pick');
});

it('makes a copy one step easier, and reuses it until it is deleted', () => {
  const app = testApp();
  const larger = app.createQuest('larger', { difficulty: 4 });
  app.actions.setCurrent('larger');
  expect(smallerThan(app.state, larger)).toEqual({
    kind: 'copy',
    difficulty: 3,
  });

  const copy = app.createQuest('copy', { difficulty: 3 }, larger);
  expect(smallerThan(app.state, larger)).toEqual({
    kind: 'quest',
    quest: copy,
  });
  expect(app.journal.settings.currentQuestId).toBe('copy');

  app.actions.deleteQuest(copy);
  expect(smallerThan(app.state, larger).kind).toBe('copy');
  expect(app.journal.settings.currentQuestId).toBeNull();
  expect(ownQuests(app.journal)).toEqual([larger]);
});

it('offers Rehearse at difficulty 1, and never a locked quest', () => {
  const app = testApp();
  const larger = {
    ...app.quest(QUEST.boldness2),
    smallerQuestId: questsFrom('dating')[0].id,
  };
  expect(smallerThan(app.state, app.quest(QUEST.resilience1))).toEqual({
    kind: 'rehearse',
  });
  expect(smallerThan(app.state, larger)).toEqual({
    kind: 'copy',
    difficulty: 1,
  });
});

it('passes over a copy that is no longer easier', () => {
  const app = testApp();
  app.createQuest(
    'copy',
    { difficulty: 3 },
    app.createQuest('larger', { difficulty: 4 })
  );
  const lowered = app.createQuest('larger', { difficulty: 2 });
  expect(smallerThan(app.state, lowered)).toEqual({
    kind: 'copy',
    difficulty: 1,
  });
});

it('exports only the title of a deleted quest', async () => {
  const app = testApp();
  const quest = app.createQuest('own', { instructions: 'Secret plan' });
  app.actions.rehearse('own', { script: 'Secret script', checklist: [] });
  app.actions.rehearse('own', { script: 'Secret second try', checklist: [] });
  app.actions.deleteQuest(quest);
  expect((await app.exported()).match(/Ask Sam|Secret/g)).toEqual(['Ask Sam']);
});
