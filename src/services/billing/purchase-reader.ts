import { type StoreReport } from '@/domain/purchases/products';

import {
  type Answer,
  answerOf,
  type NativeBilling,
  type NativePurchase,
} from './native-billing';
import { toReport } from './store-report';

/** When the query failed, the report holds only the purchases that were told of. */
type Reading = { code: Answer['code']; report: StoreReport };

type PurchaseReader = {
  /** Asks for the store's listing, and joins it with purchases just told of. */
  read(told?: NativePurchase[]): Promise<Reading>;
  isAcknowledged(purchaseId: string): boolean;
};

/**
 * The store's sheet closing brings the app to the front, so a refresh races
 * every purchase. Two things keep its older listing from revoking what was just
 * paid for: listings are read one at a time, and a paid purchase counts until a
 * listing has caught up with it.
 */
export function createPurchaseReader(native: NativeBilling): PurchaseReader {
  const acknowledged = new Set<string>();
  let notYetListed: NativePurchase[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  async function readNow(told: NativePurchase[]): Promise<Reading> {
    const answer = await answerOf(native.getPurchases());
    const listing = answer.code === 'ok' ? answer : null;

    for (const listed of listing?.purchases ?? []) {
      if (listed.acknowledged) acknowledged.add(listed.id);
      if (listed.state !== 'pending') {
        notYetListed = notYetListed.filter(({ id }) => id !== listed.id);
      }
    }
    return {
      code: answer.code,
      report: toReport(listing, [...notYetListed, ...told]),
    };
  }

  return {
    read(told = []) {
      notYetListed.push(...told.filter(({ state }) => state === 'purchased'));
      const reading = queue.then(() => readNow(told));
      queue = reading.catch(() => undefined);
      return reading;
    },
    isAcknowledged: (purchaseId) => acknowledged.has(purchaseId),
  };
}
