import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { parseJson } from '@/domain/journal/json';
import { applyReport, ownedPacks } from '@/domain/purchases/entitlements';
import {
  type Entitlement,
  PRODUCT_IDS,
  type ProductId,
  type StoreReport,
} from '@/domain/purchases/products';
import { type BillingResult } from '@/services/billing/billing';

import { type AppState } from '../app-state';
import { type Core } from '../core';
import { succeeds } from '../succeeds';

export type PurchaseActions = {
  buy(productId: ProductId): Promise<void>;
  restorePurchases(): Promise<void>;
  refreshPurchases(): Promise<void>;
  takeStoreReport(report: StoreReport): void;
};

const CACHE_KEY = 'owned';

const cacheSchema = z.array(
  z.object({
    productId: z.enum(PRODUCT_IDS),
    purchasedAt: z.string(),
    transactionId: z.string(),
  })
);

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
    entitlements = cacheSchema.parse(parseJson(cache.get(CACHE_KEY)) ?? []);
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
