import {
  COPIES,
  cutPower,
  cutShort,
  diskOf,
  everyMmkv,
  fearsOf,
  flipBitAt,
  flushedApp,
  killAt,
  mmkvOf,
  rawText,
  valuesOf,
} from '@test/storage-faults';
import { contents, QUEST, settle, testApp } from '@test/test-app';

import { SCHEMA_VERSION } from '@/domain/journal/migrations';

import { rootText } from './layout';

const EARLIER = /earlier save/;

describe('a power cut', () => {
  it.each([0, 2_054])(
    'loses nothing that was flushed, after %i attempts',
    (size) => {
      const app = flushedApp(size);
      app.log();
      app.actions.flush();
      app.actions.changeSettings({ difficulty: 5 });

      cutPower(app);
      expect(app.journal.attempts.size).toBe(size + 1);
      expect(app.state.toast).toBeNull();
    }
  );

  it('spares a purchase', async () => {
    const app = testApp({ effects: true });
    await settle();
    app.phone.services.billing.complete('career');
    await settle();

    app.phone.world.setState({ storeMode: 'offline' });
    cutPower(app);
    expect(app.state.packs).toEqual(['career']);
  });

  it('spares a draft once typing pauses, with no sync while it goes on', () => {
    const app = flushedApp(0);
    const trim = jest.spyOn(mmkvOf(app, 'drafts'), 'trim');
    for (const body of ['Half', 'Half a', 'Half a thought']) {
      app.drafts.write('entry/new', { body });
      jest.advanceTimersByTime(1_000);
    }
    expect(trim).not.toHaveBeenCalled();

    jest.advanceTimersByTime(1_000);
    cutPower(app);
    expect(app.drafts.read('entry/new')).toEqual({ body: 'Half a thought' });
  });
});

it('writes only the pages that changed, and leaves syncing and old pages to the flush', () => {
  const app = flushedApp(2_020);
  const { size } = app.values;
  const set = jest.spyOn(app.values, 'set');
  const trim = jest.spyOn(mmkvOf(app, 'journal-a'), 'trim');
  app.log(QUEST.resilience1);

  expect(set.mock.calls.map(([key]) => key.split('/')[0])).toEqual([
    'journal-a:attempts',
    'journal-a:stamps',
    'journal-a:root',
    'journal-b:attempts',
    'journal-b:stamps',
    'journal-b:root',
  ]);
  expect(trim).not.toHaveBeenCalled();
  app.actions.flush();
  expect(app.values.size).toBe(size);
});

it('stores any text exactly, in a repaired copy too', () => {
  const fear = 'They’ll say \\“no” 😬 \\u2019 לא \ud83d';
  const app = flushedApp([fear]);
  for (const name of COPIES) {
    mmkvOf(app, name).loseChecksum();
    app.restart();
    app.actions.flush();
  }
  expect(fearsOf(app.journal)).toEqual([fear]);
});

describe('files that cannot be read', () => {
  it.each([
    ['with the sequence note', () => {}],
    ['without it', (app) => app.values.delete('journal-sequence')],
  ])('are not taken for a fresh install or written over, %s', (_, prepare) => {
    const app = flushedApp(30);
    prepare(app);
    const before = new Map(app.values);
    everyMmkv(app).forEach((file) => (file.isUnreadable = true));
    app.restart();
    expect(app.state.status).toBe('unreadable');

    for (const file of everyMmkv(app)) {
      file.isUnreadable = false;
      // As a memory warning does.
      file.trim();
    }
    app.actions.changeSettings({ onboarded: true });
    app.actions.flush();
    expect(app.values).toEqual(before);

    app.actions.reopen();
    expect(app.journal.attempts.size).toBe(30);
  });

  it('open at the next try once they can be, with no restart', () => {
    const app = flushedApp(30);
    everyMmkv(app).forEach((file) => (file.isUnreadable = true));
    app.restart();
    app.actions.reopen();
    expect(app.state.toast.text).toBe("The journal still can't be opened.");

    everyMmkv(app).forEach((file) => (file.isUnreadable = false));
    app.actions.reopen();
    expect([app.journal.attempts.size, app.state.toast]).toEqual([30, null]);
  });

  it('are not taken for a fresh install when both checksums are lost', () => {
    const app = flushedApp(30);
    COPIES.forEach((name) => mmkvOf(app, name).loseChecksum());
    app.restart();
    expect(app.state.status).toBe('unreadable');

    app.actions.deleteAllData();
    app.restart();
    expect(app.state.status).toBe('open');
  });

  it('are waited for when the other copy is known to be behind', () => {
    const app = flushedApp(3);
    mmkvOf(app, 'journal-b').isUnwritable = true;
    app.log();
    mmkvOf(app, 'journal-a').isUnreadable = true;
    app.restart();
    expect(app.state.status).toBe('damaged');

    mmkvOf(app, 'journal-a').isUnreadable = false;
    app.actions.reopen();
    expect(app.journal.attempts.size).toBe(4);
  });

  it('do not undo later saves when they come back', () => {
    const app = flushedApp([]);
    killAt(app, 5, () => app.log(QUEST.boldness2, { note: 'In one copy' }));
    expect(app.values.get('journal-a:root')).not.toBe(
      app.values.get('journal-b:root')
    );
    mmkvOf(app, 'journal-a').isUnreadable = true;
    app.restart();
    app.log(QUEST.boldness2, { fearText: 'Flushed' });
    app.actions.flush();

    mmkvOf(app, 'journal-a').isUnreadable = false;
    app.restart();
    expect(fearsOf(app.journal)).toEqual(['Flushed']);
  });
});

describe('damage', () => {
  it('to any one value is made good from the other copy', () => {
    const { values, journal } = flushedApp(130);
    for (const [key, value] of values) {
      const app = testApp({
        values: new Map(values).set(key, value.slice(0, value.length / 2)),
      });
      expect(contents(app.journal)).toEqual(contents(journal));
      app.actions.flush();
      expect(app.values).toEqual(values);
    }
  });

  it('to one bit in each copy opens each page from where it is right, and repairs both', () => {
    const app = flushedApp(130);
    const { journal } = app;
    const before = new Map(app.values);
    flipBitAt(app, 'journal-a', journal.attempts.first.id);
    flipBitAt(app, 'journal-b', journal.attempts.last.id);

    app.restart();
    expect(contents(app.journal)).toEqual(contents(journal));
    app.actions.flush();
    expect(app.values).toEqual(before);
  });

  it.each([
    ['a page', 'brave'],
    ['the root', '2,"difficultySince"'],
  ])('to the same bit of %s in both copies leads to recovery', (_, text) => {
    const app = flushedApp(['I was brave']);
    COPIES.forEach((name) => flipBitAt(app, name, text));
    app.restart();
    expect(app.state.status).toBe('damaged');
  });
});

describe('with the second copy behind', () => {
  function firstCopyAhead() {
    const app = flushedApp(130);
    const behind = valuesOf(app, 'journal-b');
    app.log(QUEST.boldness2, { fearText: 'The newest', note: 'A note' });
    app.actions.flush();
    for (const key of Object.keys(valuesOf(app, 'journal-b')))
      app.values.delete(`journal-b:${key}`);
    for (const [key, value] of Object.entries(behind))
      app.values.set(`journal-b:${key}`, value);
    return app;
  }

  it('takes from it an old page that is cut short in the first', () => {
    const app = firstCopyAhead();
    cutShort(app, 'journal-a:checkIns');
    app.restart();
    expect(app.journal.attempts.last.fearText).toBe('The newest');
  });

  it.each(['journalEntries', 'root'])(
    'erases no newer row when the newer %s is cut short',
    (part) => {
      const app = firstCopyAhead();
      cutShort(app, `journal-a:${part}`);
      app.restart();
      app.actions.flush();
      expect(app.state.status).toBe('damaged');
      expect(fearsOf(app.actions.readable().journal)).toContain('The newest');
    }
  );

  it('opens it when nothing is left of the first, and says so once', () => {
    const app = firstCopyAhead();
    mmkvOf(app, 'journal-a').loseChecksum();
    app.restart();
    expect(app.journal.attempts.size).toBe(130);
    app.log();
    expect(app.state.toast.text).toMatch(EARLIER);

    app.actions.flush();
    app.restart();
    expect(app.state.toast).toBeNull();
  });
});

describe('a save that meets a fault', () => {
  it.each(COPIES)('goes on when only %s cannot be written', (name) => {
    const app = flushedApp(3);
    mmkvOf(app, name).isUnwritable = true;
    app.log();
    app.log();
    app.actions.flush();
    cutPower(app);
    expect(app.journal.attempts.size).toBe(5);

    mmkvOf(app, name).isUnwritable = false;
    app.actions.flush();
    expect(valuesOf(app, 'journal-b')).toEqual(valuesOf(app, 'journal-a'));
  });

  it('on a full disk awards nothing, still turns the day over, and works once there is room', () => {
    const app = testApp();
    app.phone.world.setState({ isDiskFull: true });
    expect(app.log()).toBeUndefined();
    expect(app.state.reward).toBeNull();
    expect(app.state.toast.text).toMatch(/Free up some space/);
    app.visit('2027-01-22T09:00Z');
    expect(app.journal.device.dayList.date).toBe('2027-01-22');

    app.phone.world.setState({ isDiskFull: false });
    app.log();
    app.restart();
    expect(app.journal.attempts.size).toBe(1);
  });

  it('works at the next try after a first launch on a full disk', () => {
    const app = testApp({ freeBytes: 0 });
    expect(app.state.status).toBe('unreadable');

    diskOf(app).freeBytes = Infinity;
    app.actions.reopen();
    expect(app.log()).toBeDefined();
    expect(app.drafts.write('entry/new', { body: 'Kept' })).toBe(true);
  });

  it.each([
    ['storage', (app) => jest.spyOn(app.values, 'set')],
    ['the rules', (app) => jest.spyOn(app.journal.attempts, 'put')],
  ])('does not blame a full disk for a TypeError in %s', (_, spyOn) => {
    const app = testApp();
    const spy = spyOn(app).mockImplementation(() => {
      throw new TypeError('undefined is not a function');
    });
    const saved = app.log();
    spy.mockRestore();
    expect(saved).toBeUndefined();
    expect(app.state.toast.text).toBe(
      "That couldn't be saved, so nothing has changed. It's a fault in Daresay, and nothing you did."
    );
  });
});

describe('a newer format', () => {
  const NEWER = SCHEMA_VERSION + 1;

  it.each([
    ['one copy that is whole', ['journal-b'], rootText],
    ['both copies, in a layout not known yet', COPIES, JSON.stringify],
  ])('in %s asks for an update and is not written to', async (_, names, as) => {
    const app = flushedApp(3);
    const backup = await app.exported();
    for (const name of names)
      app.values.set(`${name}:root`, as({ schemaVersion: NEWER }));
    app.restart();
    const onStep = jest.spyOn(diskOf(app), 'onStep');
    app.actions.flush();

    expect(app.state.status).toBe('newer');
    expect([app.log(), await app.import(backup)]).toEqual([undefined, false]);
    expect(onStep).not.toHaveBeenCalled();
  });

  it('that one copy claims by damage is passed over', () => {
    const app = flushedApp(3);
    const root = JSON.parse(app.values.get('journal-b:root'));
    app.values.set(
      'journal-b:root',
      JSON.stringify({ ...root, schemaVersion: NEWER })
    );
    app.restart();
    expect([app.state.status, app.journal.attempts.size]).toEqual(['open', 3]);
  });
});

describe('removed text', () => {
  const SECRET = 'A secret. '.repeat(67);

  function deleteAnEntry(size) {
    const app = flushedApp(size);
    app.drafts.write('entry/new', { body: SECRET });
    app.actions.saveEntry({ body: SECRET, mood: null });
    app.drafts.remove('entry/new');
    app.actions.flush();
    app.actions.deleteEntry(app.journal.journalEntries.last);
    app.actions.flush();
    app.restart();
    return app;
  }

  it.each([0, 300])('is in no file after the next start, at %i', (size) => {
    const app = deleteAnEntry(size);
    expect(rawText(app)).toContain('A secret');
    diskOf(app).freeBytes = 0;
    app.actions.flush();
    expect(rawText(app).includes('A secret')).toBe(false);
  });

  it('goes with one copy whole at every moment', () => {
    let wasKilled = true;
    for (let step = 0; wasKilled; step++) {
      const app = deleteAnEntry(30);
      wasKilled = killAt(app, step, app.actions.flush);
      cutPower(app);
      app.actions.flush();
      expect(app.journal.attempts.size).toBe(30);
      expect(rawText(app).includes('A secret')).toBe(false);
    }
  });

  it('is not kept by what a kill in a flush left behind', () => {
    const app = flushedApp(['A secret']);
    app.log();
    killAt(app, 1, app.actions.flush);
    app.restart();
    app.actions.deleteAttempt(app.journal.attempts.first);
    app.actions.flush();
    expect(app.journal.attempts.size).toBe(1);
    expect(rawText(app).includes('A secret')).toBe(false);
  });

  it('of a journal replaced by import is in no file after the flush', async () => {
    const backup = await flushedApp(300).exported();
    const app = flushedApp(['A secret']);
    await app.import(backup);
    app.actions.flush();
    expect(rawText(app).includes('A secret')).toBe(false);
  });

  it.each([240_000, 0])(
    'is in no file after Delete all data with %i bytes free',
    (freeBytes) => {
      const app = testApp();
      app.log(QUEST.boldness2, { fearText: 'A secret' });
      app.drafts.write('entry/new', { body: 'A secret' });
      diskOf(app).freeBytes = freeBytes;
      expect(app.actions.deleteAllData()).toBe(true);
      expect(rawText(app).includes('A secret')).toBe(false);
    }
  );
});
