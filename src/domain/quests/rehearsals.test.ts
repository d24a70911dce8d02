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
