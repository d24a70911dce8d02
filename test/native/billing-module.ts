import { Platform } from 'react-native';

import { installModules, withEvents } from './install-modules';

const IS_IOS = Platform.OS === 'ios';

const fresh = () => ({ cancels: false, purchases: [], finished: [] });

/** Puts a fake in place of modules/daresay-billing, with the App Store or Play behind it. */
export function fakeBillingModule() {
  const native = withEvents({
    getProducts: async (ids) => ({
      code: 'ok',
      products: ids.map((productId) => ({ productId, price: '£3.99' })),
    }),
    getPurchases: async () => ({
      code: 'ok',
      ...(IS_IOS ? { store: 'appStore' } : { store: 'play', online: true }),
      purchases: store.purchases.map((purchase) => ({
        ...purchase,
        ...(!IS_IOS && { acknowledged: store.finished.includes(purchase.id) }),
      })),
    }),
    async purchase(productId) {
      if (store.cancels) return { code: 'userCancelled' };
      const purchase = {
        id: `purchase-${store.purchases.length + 1}`,
        productId,
        purchasedAt: Date.now(),
        state: 'purchased',
      };
      store.purchases.push(purchase);
      return { code: 'ok', purchases: [purchase] };
    },
    async finish(id) {
      if (!store.finished.includes(id)) store.finished.push(id);
      return { code: 'ok' };
    },
  });
  const store = {
    ...fresh(),
    reset: () => Object.assign(store, fresh()),
    /** The App Store tells of a refund and goes on listing it. Play only leaves it out. */
    refundAll() {
      store.purchases = IS_IOS
        ? store.purchases.map((purchase) => ({ ...purchase, state: 'revoked' }))
        : [];
      if (IS_IOS) native.emit('onPurchases', { purchases: store.purchases });
    },
  };
  installModules({ DaresayBilling: native });
  return store;
}
