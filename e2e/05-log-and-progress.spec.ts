import { DEADLINE, expect, TABLE, test } from './support/test';

test('the evidence sentence and means follow the filters, and an edit', async ({
  app,
}) => {
  await app.onboard();
  await app.log(TABLE, { fear: 5, felt: 2, outcome: 'Yes', verdict: 'Partly' });
  await app.log(DEADLINE, {
    fear: 8,
    felt: 3,
    outcome: 'No',
    verdict: 'It did',
  });
  await app.tab('Log');
  await app.sees(
    'What you feared happened 1 of 2 times, and partly 1.',
    'feared 6.5 and felt 2.5'
  );
  await app.select('Outcome', 'No');
  await app.sees(
    'What you feared happened 1 of 1 time.',
    'feared 8.0 and felt 3.0'
  );

  await app.tap(DEADLINE.title);
  await app.tap('Edit');
  await app.choose('Outcome', 'Mixed');
  await app.choose('Did what you feared happen?', 'It did');
  await app.tap('Save');
  await app.sees('+35 XP');
  await app.tap('Back');
  await app.sees('No attempts match');
  await app.tap('Clear filters');
  await app.sees('What you feared happened 0 of 1 time, and partly 1.');
});

test('a journal entry is written, edited and deleted', async ({ app }) => {
  await app.onboard();
  await app.tab('Log', 'Journal');
  await app.tap('Write an entry');
  await app.type('Your words', 'a'.repeat(20_001));
  await app.tap('Save');
  await app.sees('1 character over the limit of 20,000');
  await app.type('Your words', 'A first thought');
  await app.choose('Mood', 'Good');
  await app.tap('Save');

  await app.tap(/Good A first thought/);
  await app.type('Your words', 'A second thought');
  await app.tap('Save');
  await app.tap(/Good A second thought/);
  await app.tap('Delete entry');
  await app.tap('Delete');
  await app.sees('Room for your own words');
});

test('the calendar and the Weekly Look Back page through time', async ({
  app,
}) => {
  await app.onboard();
  await app.log(TABLE, { fear: 9, felt: 2, outcome: 'Yes' });
  await app.log(DEADLINE, { fear: 4, felt: 6 });
  await app.passDays(11);
  await app.tab('Progress');
  await app.sees('February · 0 stamps', '4 of 12');
  await expect(app.button('Next month')).toBeDisabled();
  await app.tap('Previous month');
  await app.tap('21 January 2027, stamped');
  await app.sees(TABLE.title, DEADLINE.title);
  await app.tap('Back');

  await app.tap(/Weekly Look Back/i);
  await app.sees('1 Feb to 7 Feb', 'A quiet week');
  await app.tap('Previous week');
  await app.tap('Previous week');
  for (const figure of ['Attempts: 2', 'Yeses: 1', 'Average fear-gap: 2.5']) {
    await expect(app.role('group', figure)).toBeVisible();
  }
  await expect(app.button(/^Best moment/i)).toContainText(TABLE.title);
});

test('a long Log keeps loading as it scrolls, draws few rows and keeps its place', async ({
  app,
  page,
}) => {
  await app.loadSample(2_000);
  await app.tab('Log');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await app.text('Nov 2026').count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });
  expect(await app.role('img', /^Feared/).count()).toBeLessThan(40);

  await app
    .button(/Nov 2026/)
    .first()
    .click();
  await app.tap('Back');
  await app.sees('Nov 2026');
});
