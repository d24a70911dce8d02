import { DEADLINE, DESK, expect, TABLE, test } from './support/test';

test.use({ viewport: DESK });

test('1: a fresh install suggests three open quests near the difficulty', async ({
  app,
}) => {
  await app.open();
  await app.readCards();
  await app.choose('Difficulty', 2);
  await app.tap('Begin');

  await expect(app.suggestions()).toHaveText(Array(3).fill(/Difficulty [123]/));
  await expect(app.button(/locked/)).toHaveCount(0);
  await expect(app.button('0 stamps')).toBeVisible();
});

test('2: difficulty 3, fear 8 and a no earn 40 XP, 5 Resilience and a stamp', async ({
  app,
}) => {
  await app.onboard();
  await app.fillAttempt(DEADLINE, { fear: 8, outcome: 'No' });
  await app.tap('Save');
  await app.sees(
    'Difficulty 3+30',
    'Fear of 7 or more+5',
    'Took a no+5',
    'Resilience+5',
    '+45 XP',
    'Stamp 1, yours for good'
  );
  await app.tap('Back to Today');
  await app.tap('1 stamp');

  await expect(
    app.role(
      'img',
      'XP by stat: Social 0, Professional 40, Romantic 0, Resilience 5, Boldness 0'
    )
  ).toBeVisible();
  await expect(app.button('21 January 2027, stamped')).toBeVisible();
});

test('3: the stamp outlives its only attempt', async ({ app }) => {
  await app.onboard();
  await app.log(DEADLINE);
  await app.tab('Log');
  await app.tap(DEADLINE.title);
  await app.tap('Delete attempt');
  await app.tap('Delete');
  await app.sees('Your evidence starts with your first attempt.');
  await app.tap("See today's quests");
  await app.sees('Within reach today');

  await app.tab('Progress');
  await app.sees(/^0 XP/);
  await app.tap('21 January 2027, stamped');
  await app.sees('The stamp stays');
});

test("4: yesterday's attempt asks for a check-in, once", async ({ app }) => {
  await app.onboard();
  await app.log(TABLE);
  await app.seesNo('Check in on');
  await app.tap('Move on a day');
  await app.tap(/Check in on yesterday/);
  await app.sees(
    'Looking back, how do you see it now?',
    "You feared “They'll laugh”"
  );
  await app.choose('Discomfort now', 1);
  await app.type('How you see it now', 'Smaller');
  await app.tap('Save');
  await app.tap('Back to Today');

  await app.sees('Within reach today');
  await app.seesNo('Check in on');
  expect(await app.stored()).toMatchObject({
    attempts: [{ checkInStatus: 'done' }],
    checkIns: [{ rating: 1, text: 'Smaller' }],
  });
});

test('5: a skipped suggestion goes for today and is back tomorrow', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.suggestions().nth(2).click();
  await app.button('Skip').waitFor();
  const skipped = app
    .suggestions()
    .filter({ hasText: await page.getByRole('heading').innerText() });
  await app.tap('Skip');

  await expect(app.suggestions()).toHaveCount(3);
  await expect(skipped).toHaveCount(0);
  await app.tap('Move on a day');
  await expect(skipped).toHaveCount(1);
});

test('6: a custom quest is validated, made, edited and deleted', async ({
  app,
}) => {
  await app.onboard();
  await app.createQuest('Hi');
  await app.sees('Give it a title of at least 3 characters.');
  await expect(app.field('Title')).toHaveValue('Hi');

  await app.type('Title', 'Ask Sam to lunch');
  await app.tap('Save quest');
  await app.tap(/Ask Sam to lunch/);
  await app.tap('Edit quest');
  await app.type('Title', 'Ask Sam to dinner');
  await app.tap('Save quest');
  await expect(app.role('heading', 'Ask Sam to dinner')).toBeVisible();

  await app.tap('Edit quest');
  await app.tap('Delete quest');
  await app.tap('Delete');
  await app.sees('What have you been meaning to ask?');
});

test('7: a Dating pack quest shows a lock and opens the Store', async ({
  app,
}) => {
  await app.onboard();
  await app.tab('Quests', 'Packs');
  await app.tap(/Locked Dating/i);
  await app.tap('Let a compliment land, locked');
  await expect(app.role('heading', 'Store')).toBeVisible();
  await app.sees('“Let a compliment land” is locked.');
});

test('8: the bundle unlocks all three packs, and Restore brings them back', async ({
  app,
  page,
}) => {
  const packs = async (state) => {
    await app.open('/quests');
    await app.tab('Packs');
    await expect(app.text(`75 quests · ${state}`)).toHaveCount(3);
  };
  await app.onboard();
  await packs('Locked');
  await app.tap('Open the Store');
  await app.tap('Buy for £9.99');
  await app.sees('Thank you');
  await packs('Owned');

  await Promise.all([page.waitForEvent('load'), app.tap('Reinstall the app')]);
  await app.onboard();
  await packs('Locked');
  await app.tap('Open the Store');
  await app.tap('Restore purchases');
  await app.sees('Your purchases are restored.');
  await packs('Owned');
  await app.tap(/Owned Dating/i);
  await app.tap(/Let a compliment land/);
  await expect(app.button('Log attempt')).toBeVisible();
});

test('9: export, delete all data and import give the same journal', async ({
  app,
}) => {
  await app.loadSample(24);
  const before = await app.stored();
  expect([before.attempts.length, before.journalEntries.length > 0]).toEqual([
    24,
    true,
  ]);

  await app.tap('Delete all data');
  const file = await app.download('Export first');
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.type('Type DELETE to confirm', 'Delete ');
  await app.tap('Delete everything');
  await app.upload('Restore from a backup', file);
  await expect(
    app.role('group', 'Attempts: This phone 0, Backup 24')
  ).toBeVisible();
  await app.tap('Replace my data');

  await app.sees('Within reach today');
  expect(await app.stored()).toEqual(before);
});

test('10: a text file named .json is refused, and nothing changes', async ({
  app,
}) => {
  await app.loadSample(24);
  const before = await app.stored();
  await app.upload('Import backup', 'Milk, eggs, courage');
  await app.sees("This file isn't a valid backup", "It isn't JSON.");
  expect(await app.stored()).toEqual(before);
});

test('11: with permission denied, reminders say that they are off until it is given', async ({
  app,
  page,
}) => {
  await app.onboard();
  await page.getByLabel('Permission').selectOption('denied');
  await app.tab('Settings');
  await app.tap(/^Daily reminder/);
  await app.choose('Hour', '19');
  await app.tap('Set for 19:00');
  await app.sees('Reminders are off', '· 0 scheduled');

  await app.tap('Open system settings');
  await app.sees('Settings opened 1×');
  await page.getByLabel('Permission').selectOption('granted');
  await app.seesNo('Reminders are off');
  await app.sees('· 28 scheduled', '2027-01-21 19:00');
});

test('12: a yes on the watch, out of reach of the phone, arrives with its XP', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.open(`/quest/${TABLE.id}`);
  await app.tap('Set current');
  await app.button('Tap “Yes”').waitFor();
  await page.getByLabel('Phone out of reach').check();
  await app.tap('Tap “Yes”');
  await app.tap('Back');
  await app.sees('1 queued');
  await expect(app.button('0 stamps')).toBeVisible();

  await page.getByLabel('Phone out of reach').uncheck();
  await app.sees('Today · Yes · complete on phone');
  await app.tab('Log');
  await expect(app.button(/Boldness Yes .* complete on phone/)).toBeVisible();
  await app.tab('Progress');
  await app.sees(/^20 XP/);
});
