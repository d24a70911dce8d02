import { DESK, expect, TABLE, test } from './support/test';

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

test.describe('with the dev panel', () => {
  test.use({ viewport: DESK });
  test.beforeEach(({ app }) => app.onboard());

  test('a 12-hour clock picks and shows 7:05 pm, and stores 19:05', async ({
    app,
    page,
  }) => {
    await page.clock.setSystemTime('2027-01-21T15:20:00Z');
    await app.goIn(TABLE);
    await app.sees('15:20');
    await page.getByLabel('12-hour clock').check();
    await app.sees('3:20 pm');

    await app.tab('Settings');
    await app.tap(/^Daily reminder/);
    await app.choose('Hour', 12);
    await app.sees('Set for 12:00 pm');
    await app.choose('am or pm', 'am');
    await app.sees('Set for 12:00 am');
    await app.choose('Hour', 7);
    await app.choose('am or pm', 'pm');
    await app.choose('Minute', '05');
    await app.tap('Set for 7:05 pm');
    await app.sees('Around 7:05 pm');

    await page.getByLabel('12-hour clock').uncheck();
    await app.sees('Around 19:05');
    expect((await app.stored()).settings.reminderTime).toBe('19:05');
  });

  test('Settings says when reminders could not be set, and tries again', async ({
    app,
    page,
  }) => {
    await page.getByLabel('Scheduling fails').check();
    await app.tab('Settings');
    await app.tap(/^Daily reminder/);
    await app.tap('Set for 18:00');
    await app.sees("Reminders couldn't be set", '· 0 scheduled');

    await page.getByLabel('Scheduling fails').uncheck();
    await app.tap('Try again');
    await app.sees('· 28 scheduled');
    await app.seesNo("Reminders couldn't be set");
  });

  test('Show my quest, again and again, closes the sheet and opens one screen', async ({
    app,
    page,
  }) => {
    await app.goIn(TABLE);
    await app.tab('Settings');
    await app.tap(/^Daily reminder/);
    await expect(page.getByRole('dialog')).toBeVisible();
    for (let time = 0; time < 3; time++) {
      await app.button('Show my quest').dispatchEvent('click');
      await expect(app.role('heading', TABLE.title)).toBeVisible();
    }
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.tap(/^Back/);
    await app.sees('Within reach today');
  });
});
