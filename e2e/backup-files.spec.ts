import { readFileSync } from 'node:fs';

import { expect, test } from './support/test';

const TEXT = readFileSync('test/fixtures/format-1/backup.json', 'utf8');
const FILE = JSON.parse(TEXT);

/** Playwright cannot work the browser's folder picker, so this answers for the person. */
const answerFolderPicker = (app, answer) =>
  app.page.evaluate((answer) => {
    window.showDirectoryPicker = async () => {
      if (answer === 'cancel') throw new DOMException('', 'AbortError');
      const root = await navigator.storage.getDirectory();
      if (answer === 'a folder') return root;
      const gone = await root.getDirectoryHandle('gone', { create: true });
      await root.removeEntry('gone');
      return gone;
    };
  }, answer);

const savedFile = (app) =>
  app.page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const saved = await root.getFileHandle('daresay-backup-2027-01-21.json');
    return (await saved.getFile()).text();
  });

test('a backup saved to a folder is recorded and imports, and a cancelled one is neither', async ({
  app,
}) => {
  await app.loadSample(24);
  await app.open('/settings');
  await answerFolderPicker(app, 'cancel');
  await app.tap(/^Save to a folder/);
  await expect(app.button(/^Save to a folder/)).toBeEnabled();
  await app.seesNo(/Last saved|no backup was made|in that folder/);

  await answerFolderPicker(app, 'a folder');
  await app.tap(/^Save to a folder/);
  await app.sees('Your backup is saved', 'Last saved on 21 January 2027');
  await app.upload('Import backup', await savedFile(app));
  await expect(
    app.role('group', 'Attempts: This phone 24, Backup 24')
  ).toBeVisible();
});

test('before deleting, a saved backup says so, and one that fails closes the question', async ({
  app,
}) => {
  await app.loadSample(24);
  await app.open('/settings');
  await app.tap('Delete all data');
  await answerFolderPicker(app, 'a folder');
  await app.tap('Save to a folder');
  await app.sees('Saved to your folder');

  await answerFolderPicker(app, 'a folder that is gone');
  await app.tap('Saved to your folder');
  await app.sees("The backup couldn't be saved in that folder");
  await app.seesNo('Delete all data?');
});

test('a bad file is refused with its cause, and changes nothing', async ({
  app,
}) => {
  await app.loadSample(24);
  const before = await app.stored();
  const bytes = Buffer.from(TEXT);
  for (const [file, cause] of [
    [
      TEXT.replace('"checklist":[', `"checklist":[${'0,'.repeat(5e6)}`),
      'It holds far too many values for its size.',
    ],
    [
      '{"schemaVersion":3,"habits":[],"achievements":[]}',
      "It wasn't made by Daresay.",
    ],
    [bytes.subarray(0, bytes.indexOf('😬') + 2), 'It is cut short.'],
    [TEXT.replace('"outcome":"no",', ''), 'Attempt 1: “outcome” is missing.'],
  ]) {
    await app.upload('Import backup', file);
    await app.sees("This file isn't a valid backup", cause);
    await app.tap('Close');
  }
  expect(await app.stored()).toEqual(before);
});

test('a frame shows that the file is being checked before the check begins', async ({
  app,
}) => {
  await app.loadSample(3);
  await app.open('/settings');
  await app.page.evaluate(() => {
    let inLastFrame = '';
    requestAnimationFrame(function watch() {
      inLastFrame = document.body.innerText;
      requestAnimationFrame(watch);
    });
    const { arrayBuffer } = File.prototype;
    File.prototype.arrayBuffer = function () {
      window.shownBeforeCheck = inLastFrame;
      return arrayBuffer.call(this);
    };
  });
  await app.upload('Import backup', TEXT);
  await app.sees('Use this backup?');

  expect(await app.page.evaluate('shownBeforeCheck')).toContain(
    'Checking the file…'
  );
  await app.seesNo('Checking the file…');
});

test('attempts and entries open whatever their ids', async ({ app }) => {
  const ids = ['..', '%41', 'a/b?c#d', 'new', 'index', '__proto__'];
  const rows = (row, field) =>
    ids.map((id, i) => ({ ...row, id, [field]: `Words ${i}.` }));
  await app.open();
  await app.upload(
    'Restore from a backup',
    JSON.stringify({
      ...FILE,
      attempts: rows(FILE.attempts[0], 'questTitle'),
      journalEntries: rows(FILE.journalEntries[0], 'body'),
    })
  );
  await app.tap('Replace my data');
  await app.page.setViewportSize({ width: 390, height: 2000 });

  await app.tab('Log');
  for (const i of ids.keys()) {
    await app.tap(new RegExp(`Words ${i}\\.`));
    await expect(app.role('heading', `Words ${i}.`)).toBeVisible();
    await app.tap('Back');
  }
  await app.tab('Journal');
  for (const i of ids.keys()) {
    await app.tap(new RegExp(`Words ${i}\\.`));
    await expect(app.text(/^Words/)).toHaveText([`Words ${i}.`]);
    await app.tap('Back');
  }
});
