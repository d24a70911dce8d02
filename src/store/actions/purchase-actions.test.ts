import { settle, testApp } from '@test/test-app';

import { availableQuest, BUNDLED_QUESTS } from '@/domain/quests/catalog';
import { suggestedIds } from '@/domain/quests/suggestions';

const openQuests = (app) =>
  BUNDLED_QUESTS.filter(({ id }) => availableQuest(app.state, id)).length;

async function afterBuying(productId, world = {}) {
  const app = testApp({ effects: true });
  await settle();
  app.phone.world.setState(world);
  void app.actions.buy(productId);
  void app.actions.buy(productId);
  await settle();
  return app;
}

it.each([
  ['dating', 150],
  ['bundle', 300],
])(
  'a double tap buys %s once, and %i quests stay open offline',
  async (productId, count) => {
    const app = await afterBuying(productId);
    expect([
      app.world.purchases.length,
      app.world.finishedTransactions.length,
    ]).toEqual([1, 1]);

    app.phone.world.setState({ storeMode: 'offline' });
    app.restart();
    void app.actions.restorePurchases();
    await settle();
    expect(openQuests(app)).toBe(count);
  }
);

it.each([
  ['cancel', undefined],
  ['pending', undefined],
  ['fail', expect.stringContaining("didn't go through")],
  ['unverified', expect.stringContaining("couldn't verify")],
  ['offline', expect.stringContaining('store is unreachable')],
])('%s unlocks nothing', async (storeMode, message) => {
  const app = await afterBuying('bundle', { storeMode });
  expect([openQuests(app), app.state.toast?.text]).toEqual([75, message]);
});

it.each([
  ['[{"productId":"career","purchas', []],
  ['{"productId":"career"}', []],
  [
    JSON.stringify([
      null,
      { productId: 'dating' },
      { productId: 'career', purchasedAt: '2027-01-21', transactionId: '1' },
    ]),
    ['career'],
  ],
])('keeps the whole entitlements of the cache %s', (cached, packs) => {
  const app = testApp();
  app.phone.services.storage.open('entitlements').set('owned', cached);
  app.restart();
  expect(app.state.packs).toEqual(packs);
});

it('unlocks a pending purchase that finishes while the app is closed', async () => {
  const app = await afterBuying('career', { storeMode: 'pending' });
  expect(app.state.pendingProducts).toEqual(['career']);
  app.close();
  app.phone.services.billing.complete('career');
  app.restart();
  await settle();
  expect(app.state).toMatchObject({ packs: ['career'], pendingProducts: [] });
});

it('tells the store of delivery only once the entitlement is stored', async () => {
  const app = await afterBuying('career', { isDiskFull: true });
  expect(app.world.finishedTransactions).toHaveLength(0);
  app.phone.world.setState({ isDiskFull: false });
  app.phone.setInFront(true);
  await settle();
  expect(app.world.finishedTransactions).toHaveLength(1);
});

it('after a revocation, keeps attempts whole and takes locked quests off Today and the widget', async () => {
  const app = await afterBuying('bundle');
  app.visit('2027-01-22T09:00Z');
  await settle();
  const [first] = suggestedIds(app.journal);
  const paid = suggestedIds(app.journal).find(
    (id) => app.quest(id).source !== 'free'
  );
  const attempt = app.log(paid);
  app.actions.setCurrent(paid);

  app.phone.services.billing.revoke('bundle');
  await settle();
  expect(app.journal.attempts.rows()).toEqual([attempt]);
  expect(suggestedIds(app.journal).map((id) => app.quest(id).source)).toEqual([
    'free',
    'free',
    'free',
  ]);
  expect(suggestedIds(app.journal)[0]).toBe(first);
  expect([attempt.questId, app.world.snapshot.quest]).toEqual([paid, null]);
});
