// Each folder of fixtures was written by the app at that format. Every later
// release must open them whole, so they are never edited or written again.
import { readdirSync, readFileSync } from 'node:fs';

import { TABLE_NAMES } from '@/domain/journal/journal';
import { SCHEMA_VERSION } from '@/domain/journal/migrations';
import { upgradeJournal } from '@/domain/journal/upgrade';
import { totalXp } from '@/domain/rewards/totals';

import { cutShort } from './storage-faults';
import { contents, testApp } from './test-app';

const FOLDER = `${__dirname}/fixtures`;
const VERSIONS = readdirSync(FOLDER)
  .flatMap((name) => /^format-(\d+)$/.exec(name)?.[1] ?? [])
  .map(Number)
  .sort((a, b) => a - b);

// Just after the last thing in the fixtures.
const at = '2027-01-21T14:00:00Z';

const fixture = (version, name) =>
  JSON.parse(readFileSync(`${FOLDER}/format-${version}/${name}.json`, 'utf8'));

const opened = (version) =>
  testApp({ at, values: new Map(Object.entries(fixture(version, 'stored'))) });

/** The stored journal as plain rows, read with none of the app's code. */
function storedRows(version) {
  const stored = fixture(version, 'stored');
  const { settings, device } = JSON.parse(stored['journal-a:root']);
  const journal = { settings, device };
  for (const [key, text] of Object.entries(stored)) {
    const table = /^journal-a:(\w+)\//.exec(key)?.[1];
    if (table)
      journal[table] = [...(journal[table] ?? []), ...JSON.parse(text)];
  }
  return journal;
}

describe.each(VERSIONS)('format %i', (version) => {
  it('opens with every row, setting, draft and purchase', () => {
    const app = opened(version);
    const { device, attempts, ...rest } = storedRows(version);
    const { dayList, ...lasting } = device;

    expect({
      ...contents(app.journal),
      receipts: app.journal.receipts.rows(),
      device: app.journal.device,
    }).toMatchObject({
      ...rest,
      attempts: attempts.map(({ xpAwarded, ...attempt }) => attempt),
      device: lasting,
    });
    expect(app.journal.attempts.first.actualText).toBe(
      'Line one\nשורה שתיים <b>three</b>'
    );
    expect([totalXp(app.journal), app.journal.stamps.size]).toEqual([67, 3]);
    expect(app.drafts.read('entry/new')).toEqual({ body: 'Half a thought' });
    expect(app.state.packs).toEqual(['career']);
  });

  it('imports as exactly the journal that opens', async () => {
    const app = testApp({ at });
    await app.import(JSON.stringify(fixture(version, 'backup')));
    expect(contents(app.journal)).toStrictEqual(
      contents(opened(version).journal)
    );
  });

  it('is rescued as exactly the rows that open, with no root to tell its format', () => {
    const app = opened(version);
    const { settings, ...tables } = contents(app.journal);
    cutShort(app, ':root');
    app.restart();

    expect(app.state.status).toBe('damaged');
    expect(contents(app.actions.readable().journal)).toStrictEqual({
      ...tables,
      settings: expect.anything(),
    });
  });
});

it('has fixtures for every format', () => {
  expect(VERSIONS).toEqual(
    Array.from({ length: SCHEMA_VERSION }, (_, i) => i + 1)
  );
});

it('has a migration step for any field or table added since the latest fixtures', () => {
  const stored = storedRows(SCHEMA_VERSION);
  const tables = TABLE_NAMES.map((name) => [name, stored[name] ?? []]);
  const journal = upgradeJournal(
    { ...stored, ...Object.fromEntries(tables) },
    SCHEMA_VERSION
  );
  // Today's format opens as it lies, so a field that it lacks would be undefined.
  expect({
    ...contents(journal),
    receipts: journal.receipts.rows(),
    device: journal.device,
  }).toEqual(stored);
});
