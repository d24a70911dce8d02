// These fixtures were written by the app at format version 1. Every later
// release must open them whole, so they are never edited or written again.
import { totalXp } from '@/domain/rewards/totals';

import backup from './fixtures/format-1/backup.json';
import stored from './fixtures/format-1/stored.json';
import { contents, testApp } from './test-app';

const { schemaVersion, exportedAt, statTotals, settings, ...tables } = backup;

function expectWhole({ journal }) {
  expect(contents(journal)).toMatchObject({
    ...tables,
    attempts: tables.attempts.map(
      ({ checkInStatus, xpAwarded, ...attempt }) => attempt
    ),
    settings: {
      difficulty: 3,
      reminderTime: '18:30',
      hapticsOn: false,
      onboarded: true,
      currentQuestId: settings.currentQuestId,
    },
  });
  expect(journal.attempts.first.actualText).toBe(
    'Line one\nשורה שתיים <b>three</b>'
  );
  expect([totalXp(journal), journal.stamps.size]).toEqual([67, 3]);
}

it('has every table filled', () => {
  expect(
    Object.entries(tables).map(([name, rows]) => `${name} ${rows.length}`)
  ).toEqual([
    'quests 2',
    'attempts 3',
    'predictions 1',
    'checkIns 1',
    'rehearsals 1',
    'skips 1',
    'journalEntries 3',
    'stamps 3',
    'achievements 4',
  ]);
});

it('opens the stored journal whole, with its draft, purchase and inbox receipt', () => {
  const app = testApp({ values: new Map(Object.entries(stored)) });
  expectWhole(app);
  expect(app.drafts.read('entry/new')).toEqual({ body: 'Half a thought' });
  expect(app.state.packs).toEqual(['career']);
  expect([app.journal.receipts.size, app.journal.device.lastExportOn]).toEqual([
    1,
    '2027-01-21',
  ]);
});

it('imports the backup whole', async () => {
  const app = testApp();
  await app.import(JSON.stringify(backup));
  expectWhole(app);
});
