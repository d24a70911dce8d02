import { DESK, expect, TABLE, test } from './support/test';

test.use({ viewport: DESK });
test.beforeEach(({ app }) => app.onboard());

test('a prediction fills the form that completes a watch attempt', async ({
  app,
}) => {
  await app.goIn(TABLE, { fearText: 'A long sigh', fear: 7 });
  await expect(app.role('group', 'Live activity')).toContainText(TABLE.title);
  await app.tap('Tap “Yes”');
  await expect(app.role('group', 'Live activity')).toContainText('Not running');
  await expect(app.role('group', 'Widget')).toContainText(
    'Stamped today · 1 stamp'
  );
  await app.seesNo('How did it go?');

  await app.tap(/complete on phone/);
  await expect(app.field('Feared outcome')).toHaveValue('A long sigh');
  await expect(app.radio('Outcome', 'Yes')).toBeChecked();
  await app.choose('Actual discomfort', 2);
  await app.tap('Save');
  await app.sees('Within reach today');
  await app.seesNo('complete on phone');
  expect(await app.stored()).toMatchObject({
    predictions: [],
    attempts: [{ xpAwarded: 25, source: 'watch' }],
  });
});

test('an attempt logged by voice and on the phone can be made one', async ({
  app,
}) => {
  await app.goIn(TABLE);
  await app.button('Tap “No”').waitFor();
  await app.tap('Say “No”');
  await app.sees('complete on phone');
  await app.log(TABLE);
  await app.tap(/complete on phone/);
  await app.tap('Same attempt: remove this one');
  await app.tap('Remove');
  expect(await app.stored()).toMatchObject({
    predictions: [],
    attempts: [{ source: 'phone' }],
  });
});

test('each surface has a state for no quest, and opens the right screen', async ({
  app,
  page,
}) => {
  await expect(app.role('group', 'Widget')).toContainText('No current quest');
  for (const link of ['/current', '/quick-log?outcome=yes']) {
    await app.open(link);
    await expect(app.role('heading', 'No current quest')).toBeVisible();
  }
  await app.goIn(TABLE);
  await app.tap(TABLE.title, app.role('group', 'Widget'));
  await expect(app.role('heading', TABLE.title)).toBeVisible();
  await app.open('/current');
  await expect(app.role('heading', TABLE.title)).toBeVisible();

  await page.getByLabel('Pairing').selectOption('unpaired');
  await app.open('/settings');
  await app.sees('No watch is paired.');
});

test('a link logs only once confirmed, and a bad one logs nothing', async ({
  app,
}) => {
  await app.goIn(TABLE);
  for (const query of ['outcome=maybe', 'outcome=yes&quest=nothing']) {
    await app.open(`/quick-log?${query}`);
    await app.sees('Not found');
  }
  await app.open('/quick-log?outcome=mixed');
  await app.sees('Log this attempt?');
  expect((await app.stored()).attempts).toEqual([]);

  await app.open('/quick-log?outcome=mixed');
  await app
    .button('Log it')
    .evaluate((button) => [button.click(), button.click()]);
  await app.sees('complete on phone');
  expect((await app.stored()).attempts).toMatchObject([
    { outcome: 'mixed', source: 'shortcut' },
  ]);
});

test('a tap that arrives with its form open can be made one with it', async ({
  app,
}) => {
  await app.goIn(TABLE);
  await app.tap('How did it go?');
  await app.fillOutcome({ outcome: 'Yes' });
  await app.tap('Tap “Yes”');
  await app.choose('Is this the same attempt?', 'Same attempt');
  await app.tap('Save');
  expect(await app.stored()).toMatchObject({
    predictions: [],
    attempts: [{ fearLevel: 8, actualDiscomfort: 3 }],
  });
});

test('two taps at one quest are pointed out, and both can be kept', async ({
  app,
}) => {
  for (let time = 0; time < 2; time++) {
    await app.open(`/quick-log?outcome=yes&quest=${TABLE.id}`);
    await app.tap('Log it');
  }
  await app
    .button(/Logged twice\?/)
    .first()
    .click();
  await app.tap('Keep both');
  await app.tap('Back');
  await expect(app.button(/complete on phone$/)).toHaveCount(2);
});

test('the quick log says so when the watch logs its quest meanwhile', async ({
  app,
}) => {
  await app.goIn(TABLE);
  await app.open('/quick-log');
  await app.tap('Tap “Yes”');
  await app.sees("That's logged", '“Yes” on your watch');
  await app.seesNo('Log this attempt?');
});
