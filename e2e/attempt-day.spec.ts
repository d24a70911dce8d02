import { DEADLINE, expect, TABLE, test } from './support/test';

const dates = async (app) => {
  const { attempts, stamps } = await app.stored();
  return [attempts, stamps].map((rows) => rows.map(({ date }) => date));
};

test.beforeEach(({ app }) => app.onboard());

test('a form filled on Thursday waits on Today, and counts for Thursday when saved on Saturday', async ({
  app,
}) => {
  await app.fillAttempt(TABLE);
  await app.passDays(2);
  await app.open();
  await app.tap(/Thu 21 Jan · Finish and save/);
  await app.choose('Outcome', 'Yes');
  await app.tap('Save');
  expect(await dates(app)).toEqual([['2027-01-21'], ['2027-01-21']]);
});

test('an outcome chosen at 23:57 and saved at 00:01 counts for the earlier day', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-01-21T23:57:00Z');
  await app.fillAttempt(TABLE);
  await page.clock.fastForward('04:00');
  await expect(app.button('When was it?: Yesterday')).toBeVisible();
  await app.tap('Save');
  await app.tap('Back to Today');
  await app.sees('Friday 22 January');
  await app.seesNo('Check in on');
  expect(await dates(app)).toEqual([['2027-01-21'], ['2027-01-21']]);
});

test('with a prediction from another day, Save asks when it was', async ({
  app,
}) => {
  await app.goIn(TABLE);
  await app.passDays(11);
  await app.tap('How did it go?');
  await app.fillOutcome();
  await app.tap('Save');
  await expect(
    app.role('radiogroup', 'When was it?').getByRole('radio')
  ).toHaveText([
    'Today',
    'Yesterday',
    'Sat 30 Jan',
    'Fri 29 Jan',
    'Thu 28 Jan',
    'Wed 27 Jan',
    'Tue 26 Jan',
    'Mon 25 Jan',
    'Thu 21 Jan',
  ]);
  await app.choose('When was it?', 'Today');
  await app.tap('Save');
  expect(await dates(app)).toEqual([['2027-02-01'], ['2027-02-01']]);
});

test('a draft from format 1, which has an outcome and no day, is not given one', async ({
  app,
}) => {
  await app.phone(
    (phone, id) =>
      phone.services.storage
        .open('drafts')
        .set(
          `attempt/${id}`,
          '{"fearText":"A sigh","fearLevel":5,"outcome":"no"}'
        ),
    TABLE.id
  );
  await app.open(`/attempt/${TABLE.id}`);
  await app.fillOutcome({ outcome: 'Yes' });
  await expect(app.button('When was it?: Choose a day')).toBeVisible();
});

test('an attempt is logged for last Friday, then moved, and both days keep their stamps', async ({
  app,
}) => {
  await app.log(DEADLINE, { day: 'Fri 15 Jan' });
  await app.tab('Log');
  await app.tap(DEADLINE.title);
  await app.tap('Edit');
  await app.select('When was it?', 'Sat 16 Jan');
  await app.tap('Save');
  await app.sees('Sat 16 Jan · Professional');
  expect(await dates(app)).toEqual([
    ['2027-01-16'],
    ['2027-01-15', '2027-01-16'],
  ]);
});

test('an open prediction is read in full and corrected', async ({ app }) => {
  const fearText = `${'It will go on and on. '.repeat(20)}The end`;
  await app.goIn(TABLE, { fearText });
  await app.tap('How did it go?');
  await app.sees('You feared, at 8:');
  expect(
    await app
      .text('The end')
      .evaluate((text) => text.scrollHeight - text.clientHeight)
  ).toBeLessThan(2);
  await app.type('What actually happened', 'Half a story');
  await app.tap('Edit the fear');
  await app.fillFear({ fearText: 'A sigh', fear: 6 });
  await app.tap('Save the fear');
  await app.sees('You feared, at 6: “A sigh”');
  await expect(app.field('What actually happened')).toHaveValue('Half a story');
  expect((await app.stored()).predictions).toMatchObject([
    { fearText: 'A sigh', fearLevel: 6 },
  ]);
});

test('going in does not clear an outcome without asking, and a half-written attempt outlives its quest', async ({
  app,
}) => {
  await app.createQuest('Ask Sam');
  await app.tap(/Ask Sam/);
  await app.tap('Log attempt');
  await app.fillFear();
  await app.tap('I already did it');
  await app.fillOutcome();
  await app.tap('Edit the fear');
  await app.tap("I'm going in");
  await app.sees('Go in afresh?');
  for (const button of [
    'Cancel',
    'Back',
    'Edit quest',
    'Delete quest',
    'Delete',
  ])
    await app.tap(button);

  await app.passDays(2);
  await app.tab('Today');
  await app.tap('Ask Sam Thu 21 Jan · Finish and save');
  await app.tap('Save');
  expect(await dates(app)).toEqual([['2027-01-21'], ['2027-01-21']]);
});
