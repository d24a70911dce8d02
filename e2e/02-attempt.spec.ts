import { SMALL_PHONE } from '../dev/chromium';
import { DEADLINE, expect, HELLO, TABLE, test } from './support/test';

test.beforeEach(({ app }) => app.onboard());

test('from Today, an attempt takes eight taps and no typing', async ({
  app,
}) => {
  const taps = [
    app.suggestions().first(),
    app.button('Log attempt'),
    app.role('group', 'Common fears').getByRole('button').first(),
    app.radio('Fear level', 6),
    app.button('I already did it'),
    app.radio('Outcome', 'Yes'),
    app.radio('Actual discomfort', 2),
    app.button('Save'),
  ];
  for (const target of taps) await target.click();

  await app.sees(
    'A yes, and it was easier than you feared.',
    '+10 XP',
    'A beginning. You logged your first attempt.'
  );
  await expect(app.role('img', 'Feared 6, Felt 2, 4 easier')).toBeVisible();
  expect(await app.world('pulses')).toBe(1);
  await app.tap('Back to Today');
  await expect(app.suggestions().first()).toContainText('Tried today');
});

test('predictions wait on Today through a restart, and can count for the day of going in', async ({
  app,
}) => {
  await app.goIn(HELLO);
  await app.goIn(TABLE, { fearText: 'A long sigh', fear: 9 });
  await app.sees('shows on your lock screen');
  await app.tap('Got it');
  await app.passDays(3);
  await app.open();
  await app.seesNo('shows on your lock screen');

  await app.tap(/Say hello first .* How did it go\?/);
  await app.tap('Discard');
  await app.tap('Discard it');
  await app.tap('How did it go?');
  await app.sees('You feared, at 9: “A long sigh”');
  await app.fillOutcome({ day: 'Thu 21 Jan' });
  await app.tap('Save');
  await app.tap('Back to Today');
  await app.seesNo('Current quest');
  expect(await app.stored()).toMatchObject({
    predictions: [],
    attempts: [{ date: '2027-01-21', fearLevel: 9 }],
  });
});

test('a missing or over-long field gets a message in view, and keeps its text', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.open(`/attempt/${TABLE.id}`);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await app.type('Feared outcome', '😨'.repeat(501));
  await app.tap("I'm going in");
  await expect(app.text('1 character over the limit of 500')).toBeInViewport();
  await expect(app.field('Feared outcome')).toHaveValue('😨'.repeat(501));

  await app.type('Feared outcome', '😨'.repeat(500));
  await app.seesNo('over the limit');
  await app.tap('I already did it');
  await expect(app.text('Choose a number from 0 to 10.')).toBeInViewport();
  await app.choose('Fear level', 0);
  await app.tap('I already did it');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([
    /Choose an outcome/,
    /Choose how uncomfortable/,
  ]);
  await expect(app.text('Choose an outcome.')).toBeInViewport();
});

test('a note rewritten in the journal is not undone by an edit of its attempt', async ({
  app,
}) => {
  await app.fillAttempt(TABLE);
  await app.tap('Add a journal note');
  await app.type('Journal note', 'First words');
  await app.tap('Save');
  await app.tap('Back to Today');
  await app.tab('Log');
  await app.tap(TABLE.title);
  await app.tap('Edit');
  await app.choose('Fear level', 4);
  await app.tap('Edit the journal note');
  await app.type('Your words', 'Better words');
  await app.tap('Save');
  await app.sees('Edit attempt');
  await app.tap('Save');
  await app.sees('Better words', '+30 XP');
});

test('full disk: an error, the form still filled, and no XP', async ({
  app,
  page,
}) => {
  await app.fillAttempt(DEADLINE);
  await app.type('What actually happened', 'They were kind');
  await app.setWorld({ isDiskFull: true });
  await app.tap('Save');
  await expect(page.getByRole('alert')).toContainText("That couldn't be saved");
  await expect(app.field('What actually happened')).toHaveValue(
    'They were kind'
  );
  await app.seesNo(/XP/);

  await app.setWorld({ isDiskFull: false });
  await app.tap('Save');
  await app.sees('+45 XP');
  await app.seesNo("couldn't be saved");
});

test('lost draft: 300 characters outlast a kill, until Start over', async ({
  app,
  page,
}) => {
  const words = 'My words. '.repeat(30);
  await app.open(`/attempt/${TABLE.id}`);
  await app.fillFear({ fearText: words });
  await page.reload();
  await expect(app.field('Feared outcome')).toHaveValue(words);

  await app.tap('I already did it');
  await app.tap('Add a journal note');
  await app.type('Journal note', 'And a note');
  await page.reload();
  await expect(app.field('Journal note')).toHaveValue('And a note');

  await app.tap('Start over');
  await app.tap('Clear the draft');
  await expect(app.field('Feared outcome')).toHaveValue('');
  await page.reload();
  await expect(app.field('Feared outcome')).toHaveValue('');
  await app.seesNo('Start over');
});

test("didn't happen asks no ratings, keeps the quest and offers the smaller one", async ({
  app,
}) => {
  await app.goIn(TABLE);
  await app.tap('How did it go?');
  await app.fillOutcome({ outcome: "Didn't happen" });
  await app.seesNo('Actual discomfort');
  await app.tap('Save');
  await app.sees('Not this time.', '+2 XP');

  await app.tap(/A smaller step/i);
  await expect(
    app.role('heading', "Choose instead of saying you don't mind")
  ).toBeVisible();
  await expect(app.button('Clear current')).toBeVisible();
});

test('an attempt that went worse is told so, with its XP', async ({ app }) => {
  await app.fillAttempt(TABLE, { fear: 3, felt: 8, outcome: 'Mixed' });
  await app.tap('Save');
  await app.sees('That was harder than you feared.', '+20 XP');
  await app.seesNo('the win');
});

test('a repeat offers the last fear, informs without blocking, and draws the chart', async ({
  app,
}) => {
  await app.log(TABLE, { fearText: 'My own fear', fear: 9, felt: 5 });
  await app.open(`/quest/${TABLE.id}`);
  await app.sees('Ask once, accept the answer.', 'Make it easy to say no.');
  await app.tap('Log attempt');
  await app.tap('My own fear');
  await expect(app.field('Feared outcome')).toHaveValue('My own fear');

  await app.log(TABLE, { fear: 6, felt: 1 });
  await app.open(`/quest/${TABLE.id}`);
  await expect(
    app.role(
      'img',
      'Your 2 attempts, oldest first. You feared 9, 6. You felt 5, 1.'
    )
  ).toBeVisible();
});

test('emoji, right-to-left text, line breaks and markup are kept and shown as typed', async ({
  app,
}) => {
  const words = '👩‍👩‍👧 <img src=x onerror=alert(1)> &amp;\nمرحبا **שלום**';
  await app.log(TABLE, { fearText: words });
  await app.tab('Log');
  await app.tap(TABLE.title);
  expect(await app.text('onerror').innerText()).toBe(words);
  expect((await app.stored()).attempts[0].fearText).toBe(words);
});

test('an unknown route or id gets a way back', async ({ app }) => {
  for (const path of [
    '/nowhere',
    '/quest/x',
    '/attempt/x',
    '/logged/x',
    '/history/x',
    '/logged/x/edit',
    '/journal/x',
    '/journey/x',
    '/pack/x',
    '/day/x',
  ]) {
    await app.open(path);
    await app.sees('Not found');
    await app.tap('Back to Today');
    await app.sees('Within reach today');
  }
});
