import { readFileSync } from 'node:fs';

import { DESK, expect, HELLO, TABLE, test } from './support/test';

/** What a tap can change: the screen, its sheet, its choices, its errors and where typing would go. */
const situation = async (page) => ({
  url: page.url(),
  sheets: await page.locator('[aria-modal]').count(),
  chosen: await page
    .locator('[aria-checked=true], [aria-selected=true]')
    .allTextContents(),
  errors: await page.getByRole('alert').count(),
  typing: await page.locator('input:focus, textarea:focus').count(),
});

/**
 * Taps each point 130 ms after the last, by a clock that stands still meanwhile, so that
 * on any machine a tap lands on whatever the one before has drawn.
 */
async function tapQuickly(page, points, afterEach = () => {}) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 20_000);
  for (const { x, y } of points) {
    await page.mouse.click(x, y);
    await page.clock.runFor(130);
    await afterEach();
  }
  await page.clock.resume();
}

async function middleOf(control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each step is a control, or a button's name, and the words that one tap on it brings. */
async function doubleTap(app, ...steps) {
  const { page } = app;
  for (const [control, words] of steps) {
    await test.step(`double tap ${control}`, async () => {
      const target = control.hover ? control : app.button(control).first();
      const point = await middleOf(target);
      const seen = [];
      await tapQuickly(page, [point, point], async () => {
        await app.sees(words);
        seen.push(await situation(page));
      });
      expect(seen[1]).toEqual(seen[0]);
    });
  }
}

const TODAY = 'Within reach today';

test('onboarding shows every card, the disclaimer included', async ({
  app,
}) => {
  await app.open();
  await doubleTap(app, ['Next', 'Next']);
  await expect(app.role('img', 'Card 2 of 4')).toBeVisible();
  await doubleTap(
    app,
    ['Next', 'Next'],
    ['Next', 'I understand'],
    ['I understand', 'Where would you like to start?'],
    ['Back', 'I understand']
  );
  await expect(app.text('not therapy')).toBeInViewport();
  await doubleTap(
    app,
    ['I understand', 'Where would you like to start?'],
    [/^Daily reminder/, 'Minute'],
    ['Cancel', 'Begin'],
    [/^Daily reminder/, 'Minute'],
    [/^Set for/, 'Begin'],
    ['Begin', TODAY]
  );
});

test('the loop, from a quest to its stamp', async ({ app }) => {
  await app.onboard();
  await doubleTap(
    app,
    [app.suggestions().first(), 'Set current'],
    ['Skip', 'Skipped for today']
  );
  await app.open(`/quest/${HELLO.id}`);
  await doubleTap(
    app,
    ['Set current', 'Clear current'],
    ['Clear current', 'Set current'],
    ['Make smaller', 'as small as quests get'],
    ['Rehearse it', 'Save rehearsal'],
    ['Back', 'Set current'],
    ['Rehearse', 'Save rehearsal'],
    ['Save rehearsal', 'Set current'],
    ['Log attempt', 'What do you fear will happen?']
  );
  await app.fillFear();
  await doubleTap(
    app,
    ['I already did it', 'Actual discomfort'],
    ['Back', 'What do you fear will happen?'],
    ["I'm going in", TODAY],
    ['How did it go?', 'Actual discomfort'],
    ['Discard', 'Discard this prediction?'],
    ['Cancel', 'Actual discomfort'],
    ['Edit the fear', 'What did you fear?'],
    ['Save the fear', 'Actual discomfort'],
    [/^When was it/, 'gets its stamp'],
    [app.radio('When was it?', 'Today'), 'Actual discomfort']
  );
  await app.fillOutcome();
  await doubleTap(
    app,
    ['Save', 'Back to Today'],
    ['Back to Today', TODAY],
    [app.role('group', 'Done today').getByRole('button'), 'Delete attempt'],
    ['Repeat quest', 'See your attempt'],
    ['See your attempt', 'Your attempts'],
    ['Back', 'Make smaller'],
    ["Don't suggest this", 'Suggest this again']
  );
  expect((await app.stored()).attempts).toHaveLength(1);
});

test('Quests, and a quest of your own', async ({ app }) => {
  await app.onboard();
  await doubleTap(
    app,
    [app.role('tab', 'Quests'), 'Journeys'],
    [/^First words/, 'Open the next step'],
    ['Open the next step', 'Set current'],
    ['Back', 'Open the next step'],
    ['Back', 'Journeys'],
    [app.role('tab', 'Library'), 'Category'],
    [/^Category:/, 'All categories'],
    [app.radio('Category', 'Work'), 'Library'],
    [app.role('tab', 'Packs'), 'Open the Store'],
    [/Dating/, 'Open the Store'],
    ['Open the Store', 'Restore purchases'],
    ['Back', 'Open the Store'],
    ['Back', 'Journeys'],
    [app.role('tab', 'Mine'), 'Create a quest'],
    ['Create a quest', 'Save quest']
  );
  await app.type('Title', 'Ask for a lift');
  await doubleTap(
    app,
    ['Save quest', 'Create a quest'],
    [/Ask for a lift/, 'Set current'],
    ['Edit quest', 'Save quest'],
    ['Delete quest', 'Delete this quest?'],
    ['Delete', 'Create a quest']
  );
});

test('an ask of your own, and its draft', async ({ app }) => {
  await app.onboard();
  await doubleTap(
    app,
    ['Dismiss', TODAY],
    ['An ask of your own', "What's the ask?"]
  );
  await expect(app.field("What's the ask?")).toBeFocused();
  await app.type("What's the ask?", 'Ask to swap shifts');
  await doubleTap(
    app,
    [/Change$/, 'What kind of ask?'],
    ['Done', "What's the ask?"],
    ['Back', TODAY],
    ['An ask of your own', 'Your draft was kept'],
    ['Start over', 'Start over?'],
    ['Clear the draft', "What's the ask?"]
  );
});

test('a check-in', async ({ app, page }) => {
  await app.loadSample(60);
  await doubleTap(app, [/^Check in on/, 'Not now']);
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await doubleTap(
    app,
    ['Save', 'Check in on another'],
    ['Check in on another', 'Not now'],
    ['Not now', TODAY]
  );
});

test('the Log and its journal', async ({ app }) => {
  await app.loadSample(60);
  await doubleTap(
    app,
    [app.role('tab', 'Log'), 'All outcomes'],
    [/^Outcome:/, 'Cancel'],
    [app.radio('Outcome', 'Yes'), 'All stats'],
    [/Feared/, 'Delete attempt'],
    ['Edit', 'Edit attempt'],
    ['Save', 'Delete attempt'],
    ['Repeat quest', 'Make smaller'],
    ['Back', 'Delete attempt'],
    ['Delete attempt', 'Delete this attempt?'],
    ['Delete', 'All stats'],
    [app.role('tab', 'Journal'), 'Write an entry'],
    ['Write an entry', 'New entry']
  );
  await app.type('Your words', 'Braver than I thought');
  await doubleTap(
    app,
    ['Save', 'Write an entry'],
    [/Braver than I thought/, 'Delete entry'],
    ['Edit', 'Edit entry'],
    ['Save', 'Delete entry'],
    ['Delete entry', 'Delete this entry?'],
    ['Delete', 'Write an entry']
  );
});

test('Progress and Settings', async ({ app }) => {
  await app.loadSample(60);
  await doubleTap(
    app,
    [/^\d+ stamps$/, 'Achievements'],
    [/^Weekly Look Back/, 'Every attempt'],
    ['Back', 'Achievements'],
    [/, stamped$/, /^\d+ January 2027$/],
    ['Back', 'Achievements'],
    [app.role('tab', 'Settings'), 'Your data'],
    ['Privacy policy', 'Privacy policy'],
    ['Back', 'Haptics'],
    ['Packs and purchases', 'Restore purchases'],
    ['Back', 'Your data'],
    ['Delete all data', 'Delete all data?'],
    ['Cancel', 'Your data']
  );
  await app.upload(
    /^Import backup/,
    readFileSync('test/fixtures/format-1/backup.json')
  );
  await doubleTap(
    app,
    ['Replace my data', 'restored'],
    ['Delete all data', 'Delete all data?']
  );
  await app.type('Type DELETE to confirm', 'DELETE');
  await doubleTap(app, ['Delete everything', 'Restore from a backup']);
});

test('a question is seen, even when its Delete rises under the finger', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.onboard();
  await app.log(TABLE);
  await app.tab('Log');
  await app.tap(/Feared/);
  const opener = app.button('Delete attempt');
  await opener.evaluate((button) => button.scrollIntoView({ block: 'end' }));
  const point = await middleOf(opener);
  await tapQuickly(page, [point, point], () =>
    app.sees('Delete this attempt?')
  );

  const confirm = await app.button('Delete').boundingBox();
  expect(point.y).toBeGreaterThan(confirm.y);
  expect(point.y).toBeLessThan(confirm.y + confirm.height);
  expect((await app.stored()).attempts).toHaveLength(1);
});

test('pagers, scales and taps elsewhere are as quick as the finger', async ({
  app,
  page,
}) => {
  await app.loadSample(2_000);
  const tabs = [];
  for (const name of ['Log', 'Progress'])
    tabs.push(await middleOf(app.role('tab', name)));
  await tapQuickly(page, tabs);

  const arrow = await middleOf(app.button('Previous month'));
  await tapQuickly(page, [arrow, arrow, arrow]);
  await app.sees(/^October 2026 ·/);

  await app.open(`/attempt/${HELLO.id}`);
  const levels = [];
  for (const level of [7, 8])
    levels.push(await middleOf(app.radio('Fear level', level)));
  await tapQuickly(page, levels);
  await expect(app.radio('Fear level', 8)).toBeChecked();
});

test("the rule holds in the preview's phone frame", async ({ app, page }) => {
  await page.setViewportSize(DESK);
  await app.open();
  await doubleTap(app, ['Next', 'Next']);
  await app.tap('Next');
  await expect(app.role('img', 'Card 3 of 4')).toBeVisible();
});

test('a keyboard is never made to wait', async ({ app, page }) => {
  await app.open();
  await tapQuickly(page, [await middleOf(app.button('Next'))], () =>
    page.keyboard.press('Enter')
  );
  await expect(app.role('img', 'Card 3 of 4')).toBeVisible();
});

test('Save pressed twice at once makes one record, with no pulse when haptics are off', async ({
  app,
}) => {
  await app.onboard();
  await app.tab('Settings');
  await app.role('switch', 'Haptics').click();
  await app.fillAttempt(TABLE);
  await app.button('Save').evaluate((save) => [save.click(), save.click()]);
  await app.sees('+35 XP');
  expect(await app.world('pulses')).toBe(0);
  expect((await app.stored()).attempts).toHaveLength(1);
});
