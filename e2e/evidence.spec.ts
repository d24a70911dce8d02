import { SMALL_PHONE } from '../dev/chromium';
import { DEADLINE, expect, HELLO, TABLE, test } from './support/test';

const ODD = "They'll think I'm odd";

test.beforeEach(({ app }) => app.onboard());

test('a fear typed before is a chip on any quest, and its record shows once it is rated', async ({
  app,
  page,
}) => {
  const record =
    "You've tested this fear twice. It partly came true once, and never fully.";
  await app.log(HELLO, { fearText: 'theyll think im odd', verdict: 'Partly' });
  await app.log(DEADLINE, { fearText: ODD, verdict: 'Not at all' });
  await page.setViewportSize(SMALL_PHONE);
  await app.open(`/attempt/${TABLE.id}`);
  await app.type('Feared outcome', 'My own');
  await expect(app.role('group', 'Common fears')).toHaveCount(0);
  await app.type('Feared outcome', '');
  for (const text of [ODD, '', ODD]) {
    await app.tap(ODD);
    await expect(app.field('Feared outcome')).toHaveValue(text);
  }
  await app.seesNo('Your evidence');

  await app.choose('Fear level', 9);
  await expect(app.text(record)).toBeInViewport();
  await app.tap("I'm going in");
  await app.sees('Within reach today', record);
  await app.tap('How did it go?');
  await app.fillOutcome({ verdict: 'Not at all' });
  await app.tap('Save');
  await app.sees(
    "A no, and your fear didn't come true.",
    "You've tested this fear 3 times."
  );
});

test('a fear that keeps coming true is told so, with a smaller quest, and its words wait behind a tap', async ({
  app,
}) => {
  for (let time = 1; time <= 3; time++) {
    await app.fillAttempt(TABLE, { fearText: ODD, verdict: 'It did' });
    await app.type('What actually happened', `Stared at, time ${time}`);
    await app.tap('Save');
    await app.sees('It happened, and you got through it.');
  }
  await app.open(`/attempt/${TABLE.id}`);
  await app.fillFear({ fearText: ODD });
  await app.sees(
    'It came true every time.',
    "Choose instead of saying you don't mind"
  );
  await app.seesNo('Stared at');
  await app.tap('Read what you wrote last time');
  await app.sees('Last time: “Stared at, time 3”');
});

test("Quest Detail shows the last words and bars, and links to the quest's attempts", async ({
  app,
}) => {
  await app.log(HELLO);
  await app.fillAttempt(TABLE);
  await app.type('What actually happened', 'He was nice about it');
  await app.tap('Save');
  await app.open(`/quest/${TABLE.id}`);
  await app.sees(
    "You've tried this once. Last time you feared 8 and felt 3.",
    'Last time: “He was nice about it”'
  );
  await expect(app.role('img', 'Feared 8, Felt 3, 5 easier')).toBeVisible();
  await app.tap('See your attempt');
  await expect(app.button(/Feared/)).toHaveText([TABLE.title]);
});
