import { DEADLINE, expect, HELLO, TABLE, test } from './support/test';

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
    "You've tested 2 predictions. 1 partly came true and 1 fully did.",
    'feared 6.5 and felt 2.5'
  );
  await app.select('Outcome', 'No');
  await app.sees(
    "You've tested 1 prediction. It came true, and you got through it.",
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
  await app.sees("You've tested 1 prediction. It partly came true.");
});

test('a journal entry is written, read, edited and deleted', async ({
  app,
}) => {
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
  await app.sees('Mood: Good');
  await app.tap('Edit');
  await app.type('Your words', `${'A second thought.\n'.repeat(60)}The end.`);
  await app.tap('Save');
  await app.sees('Journal entry');
  await app.tap('Back');
  await app.seesNo('The end.');
  await app.tap(/Good A second thought/);
  await app.sees('The end.');
  await expect(app.field('Your words')).toHaveCount(0);
  await app.tap('Delete entry');
  await app.tap('Delete');
  await app.sees('Room for your own words');
});

test('rows show the words, and the sentence and means follow a search', async ({
  app,
}) => {
  await app.onboard();
  await app.log(TABLE, {
    fearText: 'A scene in the café',
    fear: 6,
    verdict: 'Not at all',
  });
  await app.log(HELLO, { fearText: 'A blank look', outcome: "Didn't happen" });
  await app.fillAttempt(DEADLINE, { fear: 9, felt: 4, verdict: 'Partly' });
  await app.type('What actually happened', 'She sighed (once) 🙂');
  await app.tap('Add a journal note');
  await app.type('Journal note', '思ったより怖くない');
  await app.tap('Save');
  await app.tap('Back to Today');

  await app.tab('Log');
  const rows = app.button(/Feared/);
  await expect(rows).toHaveText([
    /Feared “They'll laugh”Happened “She sighed \(once\) 🙂”/,
    /Feared at 8 “A blank look”$/,
    /Feared “A scene in the café”Your fear didn't come true/,
  ]);
  await app.type('Search your log', 'CAFE table');
  await expect(rows).toHaveText([TABLE.title]);
  await app.sees(
    "You've tested 1 prediction. It didn't come true.",
    'feared 6.0 and felt 3.0',
    '1 attempt found'
  );
  await app.type('Search your log', '(*');
  await expect(rows).toHaveCount(3);
  await app.type('Search your log', '🙂 怖く');
  await expect(rows).toHaveText([DEADLINE.title]);
  await app.type('Search your log', 'zebra');
  await app.sees('No attempts match');
  await expect(app.field('Search your log')).toBeFocused();
  await app.tap('Clear search');
  await expect(rows).toHaveCount(3);

  await app.tab('Journal');
  await app.tap('Write an entry');
  await app.choose('Mood', 'Uneasy');
  await app.tap('Save');
  const entries = app.button(/^Today, /);
  await expect(app.button(/Uneasy You noted your mood/)).toBeVisible();
  await app.type('Search your journal', 'zebra');
  await app.sees('No entries match');
  await app.tap('Clear search');
  await expect(entries).toHaveCount(2);
  await app.type('Search your journal', '怖く');
  await app.sees('1 entry found');
  await expect(entries).toHaveText([DEADLINE.title]);
  await entries.click();
  await app.tap(/^A note on Request a later deadline/i);
  await app.sees('Outcome: No');
});

test('a search of a long Log counts every attempt', async ({ app }) => {
  await app.loadSample(2_000);
  const { attempts } = await app.stored();
  const atTheTable = attempts.filter(({ questId }) => questId === TABLE.id);
  await app.tab('Log');
  await app
    .field('Search your log')
    .pressSequentially('table you actually want');
  await app.sees(`${atTheTable.length} attempts found`);
});

test('the trend appears in the second week, and the look back is kind to a bad one', async ({
  app,
}) => {
  await app.onboard();
  await app.log(TABLE, { fear: 4, felt: 2, outcome: 'Yes' });
  await app.log(TABLE, { fear: 5, felt: 3 });
  await app.passDays(4);
  await app.tab('Progress');
  await app.sees('will appear here');
  await app.tap(/Last\sweek 2 attempts, 1 yes, 1 no$/i);
  await app.sees('18 Jan to 24 Jan', 'It felt easier than you feared.');

  await app.log(DEADLINE, { outcome: "Didn't happen" });
  await app.tab('Progress');
  await app.tap(/This\sweek You lined up 1 ask/i);
  await app.sees('25 Jan to 31 Jan', "It didn't happen, and that's all right.");
  await app.seesNo('Yeses');

  await app.log(DEADLINE, { fear: 8, felt: 9 });
  await app.log(DEADLINE, { fear: 9, felt: 8, verdict: 'It did' });
  await app.tab('Progress');
  await app.sees('Your fear went from 4.5 to 8.5, on harder quests.');
  await expect(app.role('img', /^Weekly averages/)).toHaveAccessibleName(
    'Weekly averages. Week of 18 Jan: feared 4.5, felt 2.5. Week of 25 Jan: feared 8.5, felt 8.5.'
  );
  await app.tap(/3 attempts, 2 noes$/);
  await app.sees('A hard week, and you still went through with 2 asks.');
  await app.seesNo('Best moment');
});

test('a stamp from a wrongly set clock is one step away', async ({ app }) => {
  await app.onboard();
  await app.passDays(3_653);
  await app.log(TABLE);
  await app.passDays(-3_653);
  await app.tab('Progress');
  await app.tap('Next month');
  await app.sees('January 2037 · 1 stamp');
  await app.tap('Previous month');
  await app.sees('January · 0 stamps');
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
  for (const figure of [
    'Attempts: 2',
    'Yes: 1',
    'No: 1',
    'Average fear-gap: 2.5',
  ]) {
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
