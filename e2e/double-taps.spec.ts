import { expect, TABLE, test } from './support/test';

test.beforeEach(({ app }) => app.onboard());

test('a double tap on Save makes one record, with no pulse when haptics are off', async ({
  app,
}) => {
  await app.tab('Settings');
  await app.role('switch', 'Haptics').click();
  await app.fillAttempt(TABLE);
  await app.button('Save').evaluate((save) => [save.click(), save.click()]);
  await app.sees('+35 XP');
  expect(await app.world('pulses')).toBe(0);
  expect((await app.stored()).attempts).toHaveLength(1);
});

test('the second half of a double tap does not carry through to the next screen', async ({
  app,
  page,
}) => {
  await app.fillAttempt(TABLE);
  await app.button('Save').hover();
  await page.clock.pauseAt('2027-01-21T13:00:00Z');
  for (let tap = 0; tap < 2; tap++) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(160);
    await app.sees('+35 XP');
  }
  await expect(page).toHaveURL('/celebration');
});
