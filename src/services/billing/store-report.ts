import { PRODUCT_IDS, type StoreReport } from '@/domain/purchases/products';

import { type Listing, type NativePurchase } from './native-billing';
import { storeId } from './store-id';

// A purchase moves along this list, so of two sightings the further is the newer.
const STAGES: NativePurchase['state'][] = [
  'unverified',
  'pending',
  'purchased',
  'revoked',
];

/**
 * What the store has said about each product, in its listing and in purchases
 * that it told of one by one. Without a listing nothing is revoked.
 */
export function toReport(
  listing: Listing | null,
  told: NativePurchase[]
): StoreReport {
  const report: StoreReport = { granted: [], revoked: [], pending: [] };
  const sightings = [...(listing?.purchases ?? []), ...told];

  for (const productId of PRODUCT_IDS) {
    const purchases = newestSightings(
      sightings.filter((purchase) => purchase.productId === storeId(productId))
    );
    const [paid] = purchases
      .filter(({ state }) => state === 'purchased')
      .sort((a, b) => b.purchasedAt - a.purchasedAt);

    if (paid) {
      report.granted.push({
        productId,
        purchasedAt: new Date(paid.purchasedAt).toISOString(),
        transactionId: paid.id,
      });
      continue;
    }
    if (purchases.some(({ state }) => state === 'pending')) {
      report.pending.push(productId);
    }
    if (listing && provesNotOwned(listing, purchases)) {
      report.revoked.push(productId);
    }
  }
  return report;
}

function newestSightings(sightings: NativePurchase[]): NativePurchase[] {
  const inOrder = [...sightings].sort(
    (a, b) => STAGES.indexOf(a.state) - STAGES.indexOf(b.state)
  );
  return [
    ...new Map(inOrder.map((purchase) => [purchase.id, purchase])).values(),
  ];
}

function provesNotOwned(listing: Listing, unpaid: NativePurchase[]): boolean {
  // A purchase that cannot be verified today may still be a real one.
  if (unpaid.some(({ state }) => state === 'unverified')) return false;

  // The App Store lists a refund. Its silence may be a signed-out phone.
  if (listing.store === 'appStore') {
    return unpaid.some(({ state }) => state === 'revoked');
  }

  // Play tells of a refund only by leaving the purchase out. Offline it answers
  // "ok" all the same, from a cache that may have been emptied.
  return listing.online;
}
