import { DEADLINE, expect, HELLO, TABLE, test } from './support/test';

test.beforeEach(({ app }) => app.onboard());

test('a check-in ends in a conclusion and a next step, and one is enough for the day', async ({
  app,
}) => {
  await app.log(HELLO, { outcome: 'Yes', fear: 9, felt: 4 });
  await app.log(DEADLINE, { fear: 5 });
  await app.passDays(1);
  await app.tap('Check in on yesterday Say hello first');
  await app.seesNo(/\d of \d/);
  await app.tap('Save');
  await app.sees('Choose a number from 0 to 10.');
  await app.choose('Discomfort now', 1);
  await app.type('How you see it now', 'People like being greeted');
  await app.tap('Save');

  await app.sees('It looks smaller from here.', 'One step up');
  await expect(
    app.role('img', 'Feared 9, Felt 4, Looking back 1')
  ).toBeVisible();
  await app.tap(/^Again, with someone new/);
  await app.sees('Looking back: “People like being greeted”');
  await app.open();
  await app.seesNo('Check in on');
});

test('another can be taken, and one passed over is not brought up again', async ({
  app,
}) => {
  await app.log(HELLO, { fear: 9 });
  await app.log(DEADLINE, { fear: 7 });
  await app.log(TABLE, { fear: 6, outcome: "Didn't happen" });
  await app.passDays(1);
  await app.tap(/^Check in on/);
  await app.choose('Discomfort now', 1);
  await app.tap('Save');
  await app.tap('Check in on another');
  await app.sees(DEADLINE.title);
  await app.tap('Pass this one over');
  await app.choose('How daunting is it now?', 4);
  await app.tap('Save');
  await expect(app.role('group', 'What next?').getByRole('button')).toHaveText([
    /A smaller step/,
  ]);
  await app.seesNo('Check in on another');
  await app.tap('Back to Today');
  await app.passDays(1);
  await app.sees('Saturday 23 January');
  await app.seesNo('Check in on');
});

test('after Not now it is offered on the attempt, and can be corrected there', async ({
  app,
}) => {
  await app.log(DEADLINE);
  await app.passDays(1);
  await app.tap(/^Check in on/);
  await app.type('How you see it now', 'Half a thought');
  await app.tap('Not now');
  await app.sees('Within reach today');
  await app.seesNo('Check in on');

  await app.tab('Log');
  await app.tap(DEADLINE.title);
  await app.tap('Check in');
  await app.choose('Discomfort now', 1);
  await app.tap('Save');
  await app.tap('Back');
  await app.tap('Edit check-in');
  await app.choose('Discomfort now', 10);
  await app.tap('Save');
  await app.tap('Done');
  await app.sees('Edit check-in', 'It weighs more now than it did then.');
  await app.seesNo('easier');
  expect((await app.stored()).checkIns).toMatchObject([
    { rating: 10, text: 'Half a thought' },
  ]);
});

test('a check-in typed across midnight stays with its attempt', async ({
  app,
}) => {
  await app.log(DEADLINE, { day: 'Thu 14 Jan' });
  await app.log(TABLE);
  await app.open('/check-in');
  await app.type('How you see it now', 'Late thoughts');
  await app.passDays(1);
  await app.choose('Discomfort now', 2);
  await app.tap('Save');
  await app.sees('“Late thoughts”', DEADLINE.title);
});

test('the third heavy day in a row mentions a doctor or therapist, once', async ({
  app,
}) => {
  for (const day of ['Yesterday', 'Tue 19 Jan', 'Mon 18 Jan', 'Sun 17 Jan'])
    await app.log(TABLE, { day });
  await app.open('/check-in');
  for (const [i, mentions] of [0, 0, 1, 0].entries()) {
    if (i > 0) await app.tap('Check in on another');
    await app.choose('Discomfort now', 8);
    await app.tap('Save');
    await app.sees('What next?');
    await expect(app.text('doctor or therapist')).toHaveCount(mentions);
  }
});
