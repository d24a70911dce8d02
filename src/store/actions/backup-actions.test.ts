import { contents, testApp } from '@test/test-app';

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

  expect(await app.actions.exportBackup()).toBe('failed');
  expect(app.files.shared).toHaveLength(2);
  expect(app.state.toast.text).toContain('over the 50 MB');
});

it('does not blame the disk for a fault of its own', async () => {
  const app = testApp();
  jest.spyOn(app.journal.attempts, 'rows').mockImplementationOnce(() => {
    throw new TypeError('A planted fault');
  });

  expect(await app.actions.exportBackup()).toBe('failed');
  expect(app.state.toast.text).toBe(
    'Something went wrong in Daresay, so no backup was made. Your journal is unchanged.'
  );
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
    'hiddenQuests',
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
