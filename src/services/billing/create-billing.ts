import {
  PRODUCT_IDS,
  type ProductId,
  type StoreReport,
} from '@/domain/purchases/products';

import { type Billing, type BillingResult } from './billing';
import { answerOf, type NativeBilling, type Refusal } from './native-billing';
import { createPurchaseReader } from './purchase-reader';
import { storeId } from './store-id';

const RESULTS: Record<Refusal, BillingResult> = {
  alreadyOwned: { status: 'failed' },
  // Play's word for a declined card, and for a phone with no Google account.
  billingUnavailable: { status: 'failed' },
  error: { status: 'failed' },
  networkError: { status: 'unreachable' },
  pending: { status: 'pending' },
  productUnavailable: { status: 'failed' },
  serviceDisconnected: { status: 'unreachable' },
  serviceUnavailable: { status: 'unreachable' },
  userCancelled: { status: 'cancelled' },
};

export function createBilling(native: NativeBilling): Billing {
  const reader = createPurchaseReader(native);
  // The App Store neither lists an Ask to Buy request nor tells when one is
  // declined, so it is remembered only until the next Buy, Restore or launch.
  const awaitingApproval = new Set<ProductId>();
  let openSheet: {
    productId: ProductId;
    result: Promise<BillingResult>;
  } | null = null;

  function withApprovals(report: StoreReport): StoreReport {
    for (const { productId } of report.granted) {
      awaitingApproval.delete(productId);
    }
    return { ...report, pending: [...report.pending, ...awaitingApproval] };
  }

  async function purchase(productId: ProductId): Promise<BillingResult> {
    awaitingApproval.delete(productId);
    const answer = await answerOf(native.purchase(storeId(productId)));
    if (answer.code === 'pending') awaitingApproval.add(productId);
    if (answer.code !== 'ok' && answer.code !== 'alreadyOwned') {
      return RESULTS[answer.code];
    }

    // "Already owned" comes with no purchase, and is also said of an unpaid one.
    const told = answer.code === 'ok' ? answer.purchases : [];
    const { code, report } = await reader.read(told);

    if (report.granted.some((granted) => granted.productId === productId)) {
      return { status: 'answered', report: withApprovals(report) };
    }
    if (report.pending.includes(productId)) return { status: 'pending' };
    if (told.some(({ state }) => state === 'unverified')) {
      return { status: 'unverified' };
    }
    return code === 'ok' ? { status: 'failed' } : RESULTS[code];
  }

  async function refresh(): Promise<BillingResult> {
    const { code, report } = await reader.read();
    return code === 'ok'
      ? { status: 'answered', report: withApprovals(report) }
      : RESULTS[code];
  }

  return {
    async getProducts() {
      const answer = await native.getProducts(PRODUCT_IDS.map(storeId));
      const offered = answer.code === 'ok' ? answer.products : [];
      const products = PRODUCT_IDS.flatMap((id) => {
        const offer = offered.find(
          ({ productId }) => productId === storeId(id)
        );
        return offer ? [{ id, price: offer.price }] : [];
      });
      if (products.length === 0) {
        throw new Error(`The store offered no products (${answer.code}).`);
      }
      return products;
    },

    buy(productId) {
      openSheet ??= {
        productId,
        result: purchase(productId).finally(() => (openSheet = null)),
      };
      // A store shows one sheet at a time, so a tap on another product is dropped.
      return openSheet.productId === productId
        ? openSheet.result
        : Promise.resolve({ status: 'cancelled' });
    },

    async restore() {
      if (native.sync) {
        const { code } = await answerOf(native.sync());
        if (code !== 'ok') return RESULTS[code];
      }
      awaitingApproval.clear();
      return refresh();
    },

    refresh,

    onReport(listener) {
      let listening = true;
      // The listing is read too, since a refund may be of a product bought again since.
      const subscription = native.addListener(
        'onPurchases',
        async ({ purchases }) => {
          const { report } = await reader.read(purchases);
          if (listening) listener(withApprovals(report));
        }
      );
      return () => {
        listening = false;
        subscription.remove();
      };
    },

    async finish({ transactionId }) {
      if (reader.isAcknowledged(transactionId)) return;
      const { code } = await native.finish(transactionId);
      if (code !== 'ok') {
        throw new Error(`The store did not confirm the purchase (${code}).`);
      }
    },
  };
}
