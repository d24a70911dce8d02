import stored from '@test/fixtures/format-1/stored.json';
import {
  COPIES,
  cutPower,
  cutShort,
  flipBitAt,
  killAt,
  rawText,
  valuesOf,
} from '@test/storage-faults';
import { contents, testApp } from '@test/test-app';

import { SCHEMA_VERSION } from '@/domain/journal/migrations';

const format1App = (values = stored) =>
  testApp({ values: new Map(Object.entries(values)) });

/** Read as the first release reads it, which asks for an update on anything above 1. */
const versions = (app) =>
  COPIES.map((name) => JSON.parse(valuesOf(app, name).root).schemaVersion);

it('shows the journal on a full disk, and stores it in the new format once there is room', () => {
  const app = format1App();
  const { journal } = app;
  app.phone.world.setState({ isDiskFull: true });
  app.restart();
  app.actions.flush();
  expect([app.journal.attempts.size, app.state.toast]).toEqual([3, null]);
  expect(Object.fromEntries(app.values)).toEqual(stored);

  app.phone.world.setState({ isDiskFull: false });
  app.actions.flush();
  cutPower(app);
  expect(versions(app)).toEqual([SCHEMA_VERSION, SCHEMA_VERSION]);
  expect(contents(app.journal)).toStrictEqual(contents(journal));
});

it.each([
  ['both copies whole', 'nothing'],
  ['the first copy damaged', 'journal-a:attempts'],
  ['the second copy damaged', 'journal-b:root'],
])('is all or nothing with a kill at each step, from %s', (_, damaged) => {
  const whole = contents(format1App().journal);
  let steps = 0;
  for (let wasKilled = true; wasKilled; steps++) {
    const app = format1App();
    cutShort(app, damaged);
    app.restart();
    wasKilled = killAt(app, steps, app.actions.flush);
    app.restart();

    expect(contents(app.journal)).toStrictEqual(whole);
    expect(app.drafts.read('entry/new')).toEqual({ body: 'Half a thought' });
    expect(app.state.packs).toEqual(['career']);
    app.actions.flush();
    expect(versions(app)).toEqual([SCHEMA_VERSION, SCHEMA_VERSION]);
  }
  expect(steps).toBeGreaterThan(40);
});

it('takes no altered word from format 1, whose pages have no checksum', () => {
  const app = format1App();
  flipBitAt(app, 'journal-a', 'Line one');
  app.restart();
  expect(app.journal.attempts.first.actualText).toMatch(/^Line one/);
});

it("drops a deleted quest's words, and erases them from the files", () => {
  const [quest, other] = JSON.parse(stored['journal-a:quests/13']);
  const [rehearsal] = JSON.parse(stored['journal-a:rehearsals/18']);
  const values = { ...stored };
  for (const name of COPIES) {
    values[`${name}:quests/13`] = JSON.stringify([
      quest,
      { ...other, instructions: 'A secret plan', deletedAt: other.createdAt },
    ]);
    values[`${name}:rehearsals/18`] = JSON.stringify([
      { ...rehearsal, questId: other.id, script: 'A secret script' },
    ]);
  }
  const app = format1App(values);
  app.actions.flush();

  expect(app.journal.quests.get(other.id).title).toBe(other.title);
  expect(rawText(app).includes('A secret')).toBe(false);
});
