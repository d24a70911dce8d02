import { DEADLINE, expect, TABLE, test } from './support/test';

test.describe('on the move', () => {
  test.use({ timezoneId: '' });

  test('travel: the attempt and stamp stay on their date and in sight, with no check-in yet', async ({
    app,
    page,
  }) => {
    await page.clock.setSystemTime('2027-02-10T09:00:00+08:00');
    const browser = await page.context().newCDPSession(page);
    const travelTo = (timezoneId) =>
      browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await travelTo('Asia/Singapore');
    await app.onboard();
    await app.log(TABLE);
    await page.clock.setSystemTime('2027-02-10T10:00:00+08:00');
    await travelTo('America/Los_Angeles');
    await app.open();

    await app.sees('Tuesday 9 February');
    await app.seesNo('Check in on');
    await app.tab('Log');
    await app.sees('Wed 10 Feb');
    await app.tab('Progress');
    await expect(app.button('10 February 2027, stamped')).toBeVisible();
  });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('clock change: the day turns over while the app is open, and a check-in is pending', async ({
    app,
    page,
  }) => {
    await page.clock.setSystemTime('2027-03-14T23:00:00-04:00');
    await app.onboard();
    await app.log(TABLE);
    await app.sees('Sunday 14 March');
    await page.clock.fastForward('01:30:00');
    await app.sees('Monday 15 March', 'Check in on yesterday');
  });
});

test('after midnight: an attempt counted for yesterday stamps only yesterday', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime('2027-01-22T01:00:00Z');
  await app.onboard();
  await app.log(TABLE, { day: 'Yesterday' });
  await app.sees('Friday 22 January');
  await app.seesNo('Check in on');
  await app.tab('Progress');
  await expect(app.button(/stamped/)).toHaveAccessibleName(
    '21 January 2027, stamped'
  );
  await app.open();
  await app.sees('Check in on yesterday');
});

test('check-ins come one at a time, newest first, and Not now waits for tomorrow', async ({
  app,
}) => {
  await app.onboard();
  await app.log(TABLE, { outcome: "Didn't happen" });
  await app.log(DEADLINE);
  await app.passDays(1);
  await app.tap(/Check in on/);
  await app.type('How you see it now', 'Half a thought');
  await app.tap('Not now');
  await app.sees('Within reach today');
  await app.seesNo('Check in on');

  await app.passDays(1);
  await app.tap(/Check in on Thu 21 Jan/);
  await app.sees('Check-in · 1 of 2', DEADLINE.title);
  await app.tap('Save');
  await app.sees('Choose a number from 0 to 10.');
  await app.choose('Discomfort now', 0);
  await app.tap('Save');
  await app.sees('Check-in · 2 of 2', TABLE.title);
  await expect(app.field('How you see it now')).toHaveValue('');
  await app.choose('How daunting is it now?', 4);
  await app.tap('Save');

  await app.tab('Log');
  await app.tap(DEADLINE.title);
  await expect(
    app.role('img', 'Feared 8, Felt 3, Looking back 0, 5 easier')
  ).toBeVisible();
  await app.sees('Half a thought');
});

test('tapping a nudge opens Check-in', async ({ app }) => {
  await app.open();
  await app.readCards();
  await app.tap(/^Daily reminder/);
  await app.tap('Set for 18:00');
  await app.tap('Begin');
  await app.log(TABLE);
  await expect
    .poll(() => app.world('scheduled'))
    .toHaveProperty(['check-in:2027-01-22']);

  await app.passDays(1);
  await app.phone((phone) =>
    phone.services.notifier.tap('check-in:2027-01-22')
  );
  await app.sees('Looking back, how do you see it now?');
});
