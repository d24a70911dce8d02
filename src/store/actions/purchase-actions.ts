import { shallow } from 'zustand/vanilla/shallow';

import { isRecord, parseJson } from '@/domain/journal/json';
import { applyReport, ownedPacks } from '@/domain/purchases/entitlements';
import {
  type Entitlement,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type StoreReport,
} from '@/domain/purchases/products';
import { type BillingResult } from '@/services/billing/billing';

import { type AppState } from '../app-state';
import { type Core } from '../core';
import { succeeds } from '../succeeds';

export type PurchaseActions = {
  /** Rejects when the store cannot be reached. */
  getProducts(): Promise<Product[]>;
  buy(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
  refreshPurchases(): Promise<void>;
  takeStoreReport(report: StoreReport): void;
};

const CACHE_KEY = 'owned';

// Read at every start, which must not wait for zod to load.
const isEntitlement = (value: unknown): value is Entitlement =>
  isRecord(value) &&
  PRODUCT_IDS.some((id) => id === value.productId) &&
  typeof value.purchasedAt === 'string' &&
  typeof value.transactionId === 'string';

const FAILURES: Partial<Record<BillingResult['status'], string>> = {
  failed: "That didn't go through. Please try again in a moment.",
  unreachable: 'The store is unreachable. Check your connection and try again.',
  unverified:
    "The store couldn't verify that purchase. Try Restore purchases in a moment.",
};

export function purchaseActions(core: Core): PurchaseActions {
  const { services, state } = core;
  const { billing } = services;
  // A file of its own, so that purchases stay out of backups and outlive Delete all data.
  const cache = services.storage.open('entitlements');

  let entitlements: Entitlement[] = [];
  succeeds(() => {
    const cached = parseJson(cache.get(CACHE_KEY));
    if (Array.isArray(cached)) entitlements = cached.filter(isEntitlement);
  });
  state.setState({ packs: ownedPacks(entitlements) });

  function takeStoreReport(report: StoreReport): void {
    entitlements = applyReport(entitlements, report);
    const owned = ownedPacks(entitlements);
    // A report comes on every foreground, and a new array would redraw every screen.
    state.setState(({ packs }) => ({
      packs: shallow(packs, owned) ? packs : owned,
      pendingProducts: report.pending,
    }));
    core.commitLater();
    // The store hands an unfinished purchase over again, so both steps get another try.
    if (succeeds(() => cache.set(CACHE_KEY, JSON.stringify(entitlements)))) {
      void Promise.allSettled(report.granted.map((e) => billing.finish(e)));
    }
  }

  /** One request at a time, so a double tap asks once. */
  async function ask(
    storeRequest: AppState['storeRequest'],
    request: () => Promise<BillingResult>
  ): Promise<BillingResult['status'] | undefined> {
    if (state.getState().storeRequest) return undefined;
    state.setState({ storeRequest });
    const result = await request().finally(() =>
      state.setState({ storeRequest: null })
    );
    if (result.status === 'answered') takeStoreReport(result.report);
    const failure = FAILURES[result.status];
    if (failure) core.showError(failure);
    return result.status;
  }

  return {
    async getProducts() {
      const products = await billing.getProducts();
      if (state.getState().toast?.text === FAILURES.unreachable) {
        state.setState({ toast: null });
      }
      return products;
    },

    async buy(productId) {
      const status = await ask(productId, () => billing.buy(productId));
      if (status === 'answered') {
        core.showToast('Thank you. Your new quests are in the Library.');
      }
      if (status === 'pending') {
        state.setState(({ pendingProducts }) => ({
          pendingProducts: [...pendingProducts, productId],
        }));
      }
    },

    async restorePurchases() {
      if ((await ask('restore', () => billing.restore())) !== 'answered') {
        return;
      }
      core.showToast(
        entitlements.length > 0
          ? 'Your purchases are restored.'
          : 'The store has no purchases for this account.'
      );
    },

    async refreshPurchases() {
      const result = await billing.refresh();
      if (result.status === 'answered') takeStoreReport(result.report);
    },

    takeStoreReport,
  };
}
