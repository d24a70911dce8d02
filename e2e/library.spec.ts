import { expect, test } from './support/test';

// The list recycles its rows, so their order in the page is not their order on screen.
const topmost = (rows) =>
  rows.evaluateAll((all) => {
    const top = (row) => row.getBoundingClientRect().top;
    return all.sort((a, b) => top(a) - top(b))[0]?.textContent;
  });

test('Library search leads from everyday words to the obvious quest', async ({
  app,
}) => {
  const rows = app.button(/Difficulty \d/);
  await app.onboard();
  await app.tab('Quests', 'Library');

  await app.field('Search quests').pressSequentially('asking someone out');
  await expect
    .poll(() => topmost(rows))
    .toContain('Ask someone out and call it a date');

  await app.type('Search quests', 'noisy neighbors');
  await expect(
    app.button(/^Talk to a neighbour about the noise.*locked/)
  ).toBeVisible();

  await app.type('Search quests', '(* 🙂');
  await app.sees('No quests match');
  await app.tap('Clear search and filters');
  await expect(app.field('Search quests')).toHaveValue('');

  await app.type('Search quests', 'pay rise');
  await app.tap(/^Ask to be paid more/);
  await app.sees('Bring a figure and two reasons');
});

test('a quest of your own can be found as soon as it is saved', async ({
  app,
}) => {
  await app.onboard();
  await app.tab('Quests', 'Library');
  await app.type('Search quests', 'choirs');
  await app.sees('No quests match');

  await app.createQuest('Join the choir');
  await app.tab('Library');
  await app.type('Search quests', 'choirs');
  await expect(app.button(/Difficulty \d/)).toHaveText([/Join the choir/]);
});
