import dating from '../src/content/dating.json';
import { expect, test } from './support/test';

const [LOCKED] = dating;

test.beforeEach(({ app }) => app.onboard());

test('no link opens a locked quest, and buying its pack does', async ({
  app,
}) => {
  for (const path of [
    '/quest/',
    '/attempt/',
    '/rehearse/',
    '/quest-editor?smallerThan=',
    '/quick-log?outcome=yes&quest=',
  ]) {
    await app.open(path + LOCKED.id);
    await app.sees(`“${LOCKED.title}” is locked.`);
    await app.seesNo(LOCKED.instructions);
  }
  await app.button('Buy for £3.99', app.role('group', 'Dating')).dblclick();
  await app.sees(
    'You already own Dating. This would add only Career and Everyday Boldness'
  );
  expect(await app.world('purchases')).toHaveLength(1);
  await app.tap('Open the quest');
  await app.sees(LOCKED.instructions);
});

test('an error is a toast, offline says so, and a pending purchase waits', async ({
  app,
  page,
}) => {
  const bundle = app.role('group', 'All three packs');
  await app.setWorld({ storeMode: 'offline' });
  await app.open('/store');
  await app.tap('Buy', bundle);
  await expect(page.getByRole('alert')).toContainText(
    'The store is unreachable'
  );

  await app.setWorld({ storeMode: 'fail' });
  await app.tap('Try again');
  await app.tap('Buy for £9.99');
  await expect(page.getByRole('alert')).toContainText("That didn't go through");

  await app.setWorld({ storeMode: 'pending' });
  await app.tap('Buy for £9.99');
  await expect(bundle).toContainText('Pending');
  await app.seesNo(/^Owned$/);
  await app.phone((phone) => phone.services.billing.complete('bundle'));
  await expect(app.text(/^Owned$/)).toHaveCount(3);
  await expect(bundle).toHaveCount(0);
});

for (const [success, act] of Object.entries({
  'a purchase': (app) => app.tap('Buy', app.role('group', 'Dating')),
  'a restore': (app) => app.tap('Restore purchases'),
  'Try again': (app) => app.tap('Try again'),
  'a late approval': (app) =>
    app.phone((phone) => phone.services.billing.complete('dating')),
  'a return to the app': (app) => app.phone((phone) => phone.setInFront(true)),
})) {
  test(`with the connection back, "unreachable" goes after ${success}`, async ({
    app,
  }) => {
    await app.setWorld({ storeMode: 'offline' });
    await app.open('/store');
    await app.tap('Restore purchases');
    await expect(app.text('The store is unreachable')).toHaveCount(2);

    await app.setWorld({ storeMode: 'succeed' });
    await act(app);
    await app.sees('Buy for £9.99');
    expect(await app.text('The store is unreachable').count()).toBe(0);
  });
}

test('after a revocation, an attempt stays whole and a prediction can be finished', async ({
  app,
}) => {
  await app.phone((phone) => phone.services.billing.complete('dating'));
  await app.log(LOCKED);
  await app.goIn(LOCKED);
  await app.phone((phone) => phone.services.billing.revoke('dating'));
  await app.seesNo('Current quest');

  await app.tap(/How did it go\?$/);
  await app.fillOutcome();
  await app.tap('Save');
  await app.tap('Back to Today');
  await app.tab('Log');
  await expect(app.button(new RegExp(LOCKED.title))).toHaveCount(2);
});
