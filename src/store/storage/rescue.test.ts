import {
  cutShort,
  fearsOf,
  flipBitAt,
  flushedApp,
  killAt,
} from '@test/storage-faults';
import { contents, QUEST, testApp } from '@test/test-app';

import { migrate } from '@/domain/journal/migrations';

const threeAttempts = () => flushedApp(['One, {"id": [', 'Two', 'The last']);

it('overwrites nothing, and exports each whole row with the text of the broken one', async () => {
  const app = threeAttempts();
  cutShort(app, ':attempts/');
  const before = new Map(app.values);
  app.restart();
  app.actions.flush();
  app.actions.changeSettings({ onboarded: true });
  const file = await app.exported();

  expect(app.state.status).toBe('damaged');
  expect(app.values).toEqual(before);
  expect(JSON.parse(file).unreadable).toEqual([
    expect.stringContaining('The last'),
  ]);

  await app.import(file);
  app.restart();
  expect(fearsOf(app.journal)).toEqual(['One, {"id": [', 'Two']);
});

it('says what could not be read, and gives every surviving attempt its stamp', async () => {
  const app = testApp();
  for (const day of [21, 22, 23, 23, 23, 23]) {
    app.visit(`2027-01-${day}T13:00Z`);
    app.log();
  }
  app.actions.flush();
  for (const [key, value] of app.values) {
    const keep = { attempts: 2, stamps: 1 }[key.split(/[:/]/)[1]];
    if (keep)
      app.values.set(key, JSON.stringify(JSON.parse(value).slice(0, keep)));
  }
  app.restart();

  await app.import(await app.exported());
  expect(app.journal.stamps.rows().map(({ date }) => date)).toEqual([
    '2027-01-21',
    '2027-01-22',
  ]);
  expect(app.state.toast.text).toBe(
    "What could be read is restored. 4 attempts and 1 stamp couldn't be read."
  );
});

it('has every row when only the roots are lost, each from a copy where it is right', () => {
  const app = threeAttempts();
  const { attempts } = app.journal;
  flipBitAt(app, 'journal-b', 'last"');
  cutShort(app, ':root');
  app.restart();
  expect(app.state.status).toBe('damaged');
  expect(app.actions.readable().journal.attempts.rows()).toEqual(
    attempts.rows()
  );
});

it.each([':root', ':attempts/'])(
  'is as before when an import over a damaged "%s" stops at any write',
  async (part) => {
    const other = flushedApp(8);
    const { backup } = await other.choose(await other.exported());
    const seen = new Set();
    let wasKilled = true;
    for (let step = 0; wasKilled; step++) {
      const app = threeAttempts();
      cutShort(app, part);
      app.restart();
      const before = app.actions.readable().journal;

      wasKilled = killAt(app, step, () => app.actions.importBackup(backup));
      app.restart();
      const { status } = app.state;
      seen.add(status);
      expect(contents(app.actions.readable().journal)).toEqual(
        contents(status === 'open' ? other.journal : before)
      );
    }
    expect([...seen]).toEqual(['damaged', 'open']);
  }
);

it('does not take one empty copy for a fresh install, and can start again', () => {
  const app = threeAttempts();
  app.phone.services.storage.open('journal-a').destroy();
  cutShort(app, ':root');
  app.restart();
  expect(app.state.status).toBe('damaged');

  app.actions.deleteAllData();
  expect(app.state).toMatchObject({
    status: 'open',
    journal: { settings: { onboarded: false } },
  });
});

it('can run every migration over a journal of today, as it does when no root is left', () => {
  const { journal } = testApp({ sample: 30 });
  const hiddenQuests = journal.hiddenQuests.put({ questId: QUEST.boldness2 });
  const raw = contents({ ...journal, hiddenQuests });
  expect(migrate(raw, 1)).toEqual(raw);
});

it('exports both wordings of a row when its page is damaged in both copies', async () => {
  const app = flushedApp(['I was brave', 'Two']);
  flipBitAt(app, 'journal-a', 'Two');
  flipBitAt(app, 'journal-b', 'brave');
  app.restart();
  expect((await app.exported()).match(/I was .rave|[TU]wo/g).sort()).toEqual([
    'I was brave',
    'I was crave',
    'Two',
    'Uwo',
  ]);
});
