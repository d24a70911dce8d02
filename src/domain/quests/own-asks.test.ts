import { form, testApp } from '@test/test-app';

import { isHidden } from './hidden-quests';
import { kindOfAsk } from './own-asks';

const WORK = { category: 'work', stat: 'professional', difficulty: 4 };
const FEAR = { fearText: 'A sigh', fearLevel: 6 };

function logAsk(app, title, kind = null) {
  const ask = { title, kind };
  return app.actions.logAttempt(ask, form({ ask, date: '2027-01-21' }));
}

it('makes one hidden quest for a title, however it is typed', () => {
  const app = testApp();
  logAsk(app, 'Ask Zoë for a lift', WORK);
  logAsk(app, 'ask zoe for a lift!');
  const [quest, ...others] = app.journal.quests.rows();

  expect([quest.title, isHidden(app.journal, quest.id), others]).toEqual([
    'Ask Zoë for a lift',
    true,
    [],
  ]);
  expect(app.journal.attempts.rows()).toMatchObject(
    Array(2).fill({ questId: quest.id, difficulty: 4 })
  );
});

it('starts from the areas and difficulty, and then from the last ask', () => {
  const app = testApp();
  const next = () => kindOfAsk(app.journal, { title: 'Another', kind: null });
  app.actions.changeSettings({ areas: ['dating'], difficulty: 3 });
  expect(next()).toEqual({
    category: 'dating',
    stat: 'boldness',
    difficulty: 3,
  });
  logAsk(app, 'The first', WORK);
  expect(next()).toEqual(WORK);
});

it('leaves no quest behind when the save fails', () => {
  const app = testApp();
  app.phone.world.setState({ isDiskFull: true });
  expect([logAsk(app, 'Ask Sam'), app.journal.quests.size]).toEqual([false, 0]);
});

it('goes in with the words typed for afterwards, and a later ask does not erase that fear', () => {
  const app = testApp();
  const ask = { title: 'Ask Sam', kind: null };
  app.drafts.write('ask/new', {
    ask,
    ...FEAR,
    outcome: 'no',
    date: '2027-01-19',
    note: 'Smile',
  });
  app.actions.goIn(ask, FEAR);
  const key = `attempt/${app.journal.settings.currentQuestId}`;
  expect([app.drafts.keys(), app.drafts.read(key)]).toEqual([
    [key],
    { note: 'Smile' },
  ]);

  logAsk(app, 'Ask Sam');
  expect(app.journal.predictions.rows()).toMatchObject([
    { questTitle: 'Ask Sam', ...FEAR },
  ]);
});
