import {
  PRODUCT_IDS,
  type ProductId,
  type StoreReport,
} from '@/domain/purchases/products';
import { type Billing, type BillingResult } from '@/services/billing/billing';

import { newId } from './new-id';
import { createSignal } from './signal';
import { type World } from './world';

export type StandInBilling = Billing & {
  /** The store takes the payment, as when a pending purchase is approved. */
  complete(productId: ProductId): void;
  revoke(productId: ProductId): void;
};

const REFUSALS = {
  fail: 'failed',
  cancel: 'cancelled',
  pending: 'pending',
  unverified: 'unverified',
  offline: 'unreachable',
} as const;

// Long enough to see the loading states.
const roundTrip = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 150));

export function standInBilling({ getState, setState }: World): StandInBilling {
  const reports = createSignal<StoreReport>();
  const isOffline = (): boolean => getState().storeMode === 'offline';

  function report(): StoreReport {
    const { purchases, pendingPurchases } = getState();
    return {
      granted: purchases,
      revoked: PRODUCT_IDS.filter(
        (id) => !purchases.some((each) => each.productId === id)
      ),
      pending: pendingPurchases,
    };
  }

  function signIn(): BillingResult {
    if (isOffline()) return { status: 'unreachable' };
    setState({ isStoreSignedIn: true });
    return { status: 'answered', report: report() };
  }

  function charge(productId: ProductId): void {
    setState(({ purchases, pendingPurchases }) => ({
      purchases: [
        ...purchases,
        {
          productId,
          purchasedAt: new Date().toISOString(),
          transactionId: newId(),
        },
      ],
      pendingPurchases: pendingPurchases.filter((id) => id !== productId),
    }));
  }

  function announce(): void {
    if (!isOffline()) reports.send(report());
  }

  return {
    async getProducts() {
      await roundTrip();
      if (isOffline()) throw new Error('The store is unreachable');
      return PRODUCT_IDS.map((id) => ({
        id,
        price: id === 'bundle' ? '£9.99' : '£3.99',
      }));
    },
    async buy(productId) {
      await roundTrip();
      const { storeMode, pendingPurchases } = getState();
      if (storeMode === 'pending')
        setState({
          pendingPurchases: [...new Set([...pendingPurchases, productId])],
        });
      if (storeMode !== 'succeed') return { status: REFUSALS[storeMode] };
      charge(productId);
      return signIn();
    },
    restore: () => roundTrip().then(signIn),
    refresh: async () =>
      getState().isStoreSignedIn ? signIn() : { status: 'failed' },
    onReport: reports.listen,
    finish: async ({ transactionId }) =>
      setState({
        finishedTransactions: [
          ...new Set([...getState().finishedTransactions, transactionId]),
        ],
      }),
    complete(productId) {
      charge(productId);
      announce();
    },
    revoke(productId) {
      setState({
        purchases: getState().purchases.filter(
          (each) => each.productId !== productId
        ),
      });
      announce();
    },
  };
}
