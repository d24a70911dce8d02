import { expect, test } from './support/test';

test("the Library's search and filters are kept through a look at Mine", async ({
  app,
}) => {
  await app.onboard();
  await app.tab('Quests', 'Library');
  await app.type('Search quests', 'deadline');
  await app.select('Category', 'Work');
  await app.tab('Mine');
  await app.seesNo('Request a later deadline');
  await app.tab('Library');
  await expect(app.field('Search quests')).toHaveValue('deadline');
  await expect(app.button('Category: Work')).toBeVisible();
  await app.sees('Request a later deadline');
});

test("the Log's filter is kept through a look at the Journal, and its hidden list stays short", async ({
  app,
  page,
}) => {
  await app.loadSample(2_000);
  await app.tab('Log');
  await app.select('Outcome', 'Yes');
  await app.tab('Journal');
  await app.sees('Write an entry');
  expect(
    await page.getByRole('button', { includeHidden: true }).count()
  ).toBeLessThan(60);
  await app.tab('Evidence');
  await expect(app.button('Outcome: Yes')).toBeVisible();
  await expect(app.button(/Feared/).first()).toBeInViewport();
});
