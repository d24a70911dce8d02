import { bytesOf, QUEST, settle, testApp } from '@test/test-app';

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

describe('a watch tap outlives an import', () => {
  it.each(['picker is open', 'file is checked', 'question is open'])(
    'when it arrives while the %s, and an earlier one is replaced',
    async (when) => {
      const bytes = bytesOf(await testApp().exported());
      const app = testApp({ effects: true });
      async function tap(questId) {
        app.actions.setCurrent(questId);
        await settle();
        app.phone.services.glance.logOnWatch('no');
        await settle();
      }
      const tapIf = async (now) => now === when && tap(QUEST.professional3);
      await tap(QUEST.boldness2);

      const read = () => tapIf('file is checked').then(() => bytes);
      app.phone.services.backupFiles.pick = () =>
        tapIf('picker is open').then(() => ({ size: bytes.length, read }));
      const { backup } = await app.actions.chooseBackup();
      await tapIf('question is open');
      expect(app.journal.attempts.size).toBe(2);
      app.actions.importBackup(backup);
      await settle();

      expect(app.journal.attempts.rows()).toMatchObject([
        { questId: QUEST.professional3, source: 'watch' },
      ]);
      expect(app.journal.stamps.size).toBe(1);
    }
  );
});
