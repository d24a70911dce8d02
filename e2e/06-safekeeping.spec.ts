import { readFileSync } from 'node:fs';

import { expect, TABLE, test } from './support/test';

const THREE_ATTEMPTS = readFileSync(
  'test/fixtures/format-1/backup.json',
  'utf8'
);

test('hidden backup: a file of no known type, saved with a byte-order mark, imports', async ({
  app,
}) => {
  await app.open();
  await app.upload(
    'Restore from a backup',
    `\ufeff${THREE_ATTEMPTS}\r\n`,
    'application/octet-stream'
  );
  await app.tap('Replace my data');
  await expect(app.button('3 stamps')).toBeVisible();
  await expect
    .poll(async () => Object.keys(await app.world('scheduled')).length)
    .toBe(27);
});

test('wrong backup and half an import: both counts show first, and a failure leaves the old journal whole', async ({
  app,
}) => {
  await app.loadSample(200);
  const before = await app.stored();
  await app.sees(
    'Share sheet last opened on 21 January 2027. You have a backup only if you saved or sent the file.'
  );
  await app.upload('Import backup', THREE_ATTEMPTS);
  await expect(
    app.role('group', 'Attempts: This phone 200, Backup 3')
  ).toBeVisible();

  await app.page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes(':stamps/')) throw new TypeError('A planted fault');
      setItem.call(this, key, value);
    };
  });
  await app.tap('Replace my data');
  await app.sees("It's a fault in Daresay");
  expect(await app.stored()).toEqual(before);
});

test('a newer backup, or a newer store, asks for an update', async ({
  app,
  page,
}) => {
  await app.open();
  await app.upload(
    'Restore from a backup',
    THREE_ATTEMPTS.replace('"schemaVersion":1', '"schemaVersion":99')
  );
  await app.sees('Update Daresay to open this backup');

  await app.phone((phone) => {
    phone.setInFront(false);
    for (const name of ['journal-a', 'journal-b'])
      localStorage.setItem(`${name}:root`, '{"schemaVersion":99}');
  });
  await app.open('/log');
  await app.sees('Please update Daresay');
});

test('damaged store: the second copy opens, and with both damaged what can be read is rescued', async ({
  app,
}) => {
  await app.loadSample(24);
  const before = await app.stored();
  await app.damage('journal-a:attempts');
  expect(await app.stored()).toEqual(before);

  await app.damage(':attempts');
  await app.sees("Your journal didn't open");
  await app.open(`/quest/${TABLE.id}`);
  await expect(app.role('group', 'Attempts: Readable 23')).toBeVisible();
  await app.sees("1 attempt couldn't be read.");
  await app.upload(
    'Import a backup',
    await app.download('Export what can be read')
  );
  await app.tap('Replace my data');
  await app.sees('Within reach today');
  expect((await app.stored()).attempts).toEqual(before.attempts.slice(0, 23));
});

test('from recovery, starting again needs the typed word', async ({ app }) => {
  await app.loadSample(24);
  await app.damage(':root');
  await app.tap('Start again');
  await app.type('Type DELETE to confirm', 'delete');
  await app.tap('Delete everything');
  await app.sees('Start with one small ask');
});

test('files that cannot be read are not a fresh install, and open on Try again', async ({
  app,
  page,
}) => {
  await app.loadSample(24);
  const files = await app.phone((phone) => {
    phone.setInFront(false);
    const all = { ...localStorage };
    for (const name of ['journal-a', 'journal-b'])
      phone.services.storage.mmkv(name).loseChecksum();
    return all;
  });
  await app.open();
  await app.sees("Daresay can't read its files");

  await page.evaluate((all) => void Object.assign(localStorage, all), files);
  await app.tap('Try again');
  await app.sees('Within reach today');
  expect((await app.stored()).attempts).toHaveLength(24);
});

test('import and Delete all data say that drafts and waiting watch taps go too', async ({
  app,
}) => {
  await app.onboard();
  await app.fillAttempt(TABLE);
  await app.open('/settings');
  await app.upload('Import backup', THREE_ATTEMPTS);
  await app.sees('Your unfinished draft goes too.');
  await app.tap('Cancel');

  await app.tap('Delete all data');
  await app.sees(
    'Unfinished drafts go too, and so do watch taps still on their way.'
  );
});

test('a render error gets a calm screen from which export works', async ({
  app,
}) => {
  await app.onboard();
  await app.fillAttempt(TABLE);
  await app.phone((phone) => {
    phone.services.haptics.pulse = () => {
      throw new Error('A planted fault');
    };
  });
  await app.tap('Save');
  await app.sees("That screen didn't load");
  expect(JSON.parse(await app.download('Export backup')).attempts).toHaveLength(
    1
  );
  await app.tap('Back to Today');
  await expect(app.button('1 stamp')).toBeVisible();
  expect(app.faults.splice(0)).toEqual([
    expect.stringContaining('A planted fault'),
  ]);
});
