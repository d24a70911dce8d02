import { QUEST, settle, testApp } from '@test/test-app';

import { questsFrom } from '@/domain/quests/catalog';

it('imports an attempt on an unowned quest and a date ahead of the clock, but no locked current quest', async () => {
  const { id } = questsFrom('dating')[0];
  const owner = testApp({ at: '2030-05-05T10:00Z' });
  owner.log(id);
  owner.actions.setCurrent(id);
  const text = await owner.exported();

  const app = testApp();
  app.drafts.write('entry/new', { body: 'Half a thought' });
  await app.import(text);
  expect(app.journal.attempts.rows()).toMatchObject([
    { questId: id, date: '2030-05-05' },
  ]);
  expect(app.journal.settings.currentQuestId).toBeNull();
  expect(app.drafts.read('entry/new')).toBeUndefined();
});

it('deletes every word, file, reminder and earlier watch tap, and keeps purchases', async () => {
  const app = testApp({ effects: true });
  const { billing, glance } = app.phone.services;
  await settle();
  billing.complete('career');
  app.actions.changeSettings({ reminderTime: '18:00' });
  app.log(QUEST.resilience1, { fearText: 'A secret' });
  app.goIn(QUEST.boldness2, 'A secret');
  app.drafts.write('entry/new', { body: 'A secret' });
  await app.exported();
  await settle();
  glance.setWatchOffline(true);
  expect(glance.logOnWatch('yes')).toBe(true);
  app.tick();

  app.actions.deleteAllData();
  await settle();
  expect([...app.values.values(), ...app.files.shared].join()).not.toContain(
    'secret'
  );
  expect(app.world.scheduled).toEqual({});
  expect(app.world.snapshot).toEqual({
    quest: null,
    stampCount: 0,
    lastStampDate: null,
    liveUntil: null,
  });

  app.phone.world.setState({ storeMode: 'offline' });
  app.restart();
  app.actions.changeSettings({ onboarded: true });
  glance.setWatchOffline(false);
  await settle();
  expect([app.journal.attempts.size, app.world.inbox, app.state.packs]).toEqual(
    [0, [], ['career']]
  );
});
