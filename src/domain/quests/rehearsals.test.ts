import { QUEST, testApp } from '@test/test-app';

import { lastRehearsal } from './rehearsals';

it('gives the script saved last, even when the clock was set back', () => {
  const app = testApp();
  for (const script of ['Old', 'New']) {
    app.actions.rehearse(QUEST.boldness2, { script, checklist: [] });
    app.phone.passDays(-1);
  }
  expect(lastRehearsal(app.journal, QUEST.boldness2).script).toBe('New');
  expect(app.journal.rehearsals.size).toBe(2);
});

it('brings the script to a smaller copy, and removes only the one that is emptied', () => {
  const app = testApp();
  const larger = app.createQuest('larger');
  for (const script of ['Old', 'New'])
    app.actions.rehearse('larger', { script, checklist: [] });
  app.createQuest('copy', { difficulty: 1 }, larger);
  app.actions.rehearse('larger', { script: '', checklist: [] });
  expect(app.journal.rehearsals.rows()).toMatchObject([
    { questId: 'copy', script: 'New' },
  ]);
});
