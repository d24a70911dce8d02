import { expect, test } from './support/test';

test('the privacy policy opens from Settings, and can be read to its end', async ({
  app,
}) => {
  await app.onboard();
  await app.tab('Settings');
  await app.tap('Privacy policy');
  await app.sees('Your journal stays on this phone.');

  await app.role('heading', 'Questions').scrollIntoViewIfNeeded();
  await expect(app.role('heading', 'Questions')).toBeInViewport();
  await app.tap(/^Back/);
  await expect(app.role('heading', 'Settings')).toBeVisible();
});
