import { expect, HELLO, TABLE, test } from './support/test';

test.beforeEach(({ app }) => app.onboard());

test('a whole journey is ticked step by step, and celebrated', async ({
  app,
}) => {
  for (let step = 0; step < 5; step++) {
    await app.tab('Quests');
    await app.tap(/^First words/);
    await expect(app.button(/· Done:/)).toHaveCount(step);
    await app.tap('Open the next step');
    await app.tap('Log attempt');
    await app.fillFear();
    await app.tap('I already did it');
    await app.fillOutcome();
    await app.tap('Save');
    await app.sees(/\d XP/);
    await expect(app.text('The whole way.')).toHaveCount(step === 4 ? 1 : 0);
    await app.tap('Back to Today');
    await expect(app.role('tab', 'Today')).toHaveAttribute(
      'aria-selected',
      'true'
    );
  }
});

test('the Library searches, filters, and offers to clear an empty result', async ({
  app,
}) => {
  await app.tab('Quests', 'Library');
  await app.field('Search quests').pressSequentially('DIDN’T CÁTCH');
  await app.sees("Say you didn't catch that");
  await app.seesNo(HELLO.title);
  await app.select('Category', 'Dating');
  await app.sees('No quests match');
  await app.tap('Clear search and filters');
  await app.sees(HELLO.title);

  await app.select('Difficulty', 'Difficulty 5');
  await app.select('Stat', 'Professional');
  await app.sees('Ask to be paid more');
  await app.seesNo(/Difficulty [1-4]/);
});

test('a rehearsal starts from the opener, earns nothing, and is at hand when going in', async ({
  app,
}) => {
  await app.open(`/quest/${TABLE.id}`);
  await app.tap('Rehearse');
  await expect(app.field('Your script')).toHaveValue(
    /^Could I sit at that table/
  );
  await app.type('Your script', 'Is the window one free?');
  await app.role('checkbox', 'When and where').click();
  await app.tap('Save rehearsal');
  await app.sees('“Is the window one free?”');
  await app.tap('Rehearse');
  await expect(app.field('Your script')).toHaveValue('Is the window one free?');

  await app.goIn(TABLE);
  await app.sees('Your script: “Is the window one free?”');
  expect(await app.stored()).toMatchObject({
    rehearsals: [{ checklist: ['whenAndWhere'] }],
    attempts: [],
    stamps: [],
  });

  await app.open(`/rehearse/${TABLE.id}`);
  await app.type('Your script', ' ');
  await app.tap('Save rehearsal');
  expect((await app.stored()).rehearsals).toEqual([]);
});

test('Make smaller edits a copy, reuses it, and offers Rehearse at difficulty 1', async ({
  app,
}) => {
  await app.createQuest('Call the landlord');
  await app.tap(/Call the landlord/);
  await app.tap('Set current');
  await app.tap('Make smaller');
  await expect(app.radio('Difficulty', 1)).toBeChecked();
  await app.type('Title', 'Text the landlord');
  await app.tap('Save quest');
  await expect(app.role('heading', 'Text the landlord')).toBeVisible();
  await expect(app.button('Clear current')).toBeVisible();

  await app.tap('Back');
  await app.tap('Make smaller');
  await expect(app.role('heading', 'Text the landlord')).toBeVisible();
  await app.tap('Make smaller');
  await app.tap('Rehearse it');
  await expect(app.field('Your script')).toBeVisible();
});

test('with every candidate skipped, Today says to widen the difficulty', async ({
  app,
}) => {
  await app.tab('Settings');
  await app.choose('Difficulty', 5);
  await app.tab('Today');
  for (let skipped = 0; skipped < 25; skipped++) {
    await app.suggestions().first().click();
    await app.tap('Skip');
  }
  await app.sees('Widen your difficulty');
  await app.tap('Open Settings');
  await app.choose('Difficulty', 4);
  await app.tab('Today');
  await expect(app.suggestions()).toHaveText(Array(3).fill(/Difficulty 3/));
});
