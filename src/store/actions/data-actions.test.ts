import { contents, QUEST, settle, testApp } from '@test/test-app';

import { questsFrom } from '@/domain/catalog';

it('exports 20,000 attempts within the limit, and imports them whole', async () => {
  const app = testApp({ sample: 20_000 });
  const text = await app.exported();
  const other = testApp();
  await other.import(text);

  expect(Buffer.byteLength(text)).toBeLessThan(50_000_000);
  expect(other.journal.attempts.size).toBe(20_000);
  expect(contents(other.journal)).toEqual(contents(app.journal));
});

it('refuses a file over 50 MB without reading it', async () => {
  const app = testApp();
  app.files.picked = { size: 50 * 1024 * 1024 + 1, read: jest.fn() };
  expect(await app.actions.chooseBackup()).toEqual({
    status: 'invalid',
    cause: 'It is over the limit of 50 MB.',
  });
  expect(app.files.picked.read).not.toHaveBeenCalled();
});

it('still hands over a journal too large to import, and says so', async () => {
  const app = testApp();
  const body = '\u0001'.repeat(20_000);
  const { backup } = await app.choose(await app.exported());
  const rows = Array.from({ length: 440 }, (_, id) => ({ id, body }));
  backup.tables.journalEntries = backup.tables.journalEntries.withRows(rows);
  app.actions.importBackup(backup);

  expect(await app.actions.exportBackup()).toBe(false);
  expect(app.files.shared).toHaveLength(2);
  expect(app.state.notice.text).toContain('over the 50 MB');
});

it('writes the documented keys, and nothing of purchases or the device', async () => {
  const app = testApp({ effects: true });
  app.phone.services.billing.complete('bundle');
  const text = await app.exported();

  expect(Object.keys(JSON.parse(text))).toEqual([
    'schemaVersion',
    'exportedAt',
    'settings',
    'quests',
    'attempts',
    'predictions',
    'checkIns',
    'rehearsals',
    'skips',
    'journalEntries',
    'stamps',
    'achievements',
    'statTotals',
  ]);
  expect(text).not.toMatch(/bundle|dayList/);
  expect(app.journal.device.lastExportOn).toBe('2027-01-21');
});

it('imports an attempt on an unowned quest and a date ahead of the clock, but no locked current quest', async () => {
  const { id } = questsFrom('dating')[0];
  const owner = testApp({ at: '2030-05-05T10:00Z' });
  owner.log(id);
  owner.actions.setCurrent(id);
  const text = await owner.exported();

  const app = testApp();
  app.drafts.keep('entry/new', { body: 'Half a thought' });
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
  app.drafts.keep('entry/new', { body: 'A secret' });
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
