export type NativePurchase = {
  /** The App Store's transaction id, or Play's purchase token. */
  id: string;
  productId: string;
  /** Milliseconds since 1970. */
  purchasedAt: number;
  /**
   * Only Play lists a pending purchase, and only the App Store a revoked one.
   * "Unverified" is a failed signature there, and an unspecified state on Play.
   */
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  /** Play only. */
  acknowledged?: boolean;
};

export type Listing = { purchases: NativePurchase[] } & (
  { store: 'appStore' } | { store: 'play'; online: boolean }
);

export type Refusal =
  | 'alreadyOwned'
  | 'billingUnavailable'
  | 'error'
  | 'networkError'
  | 'pending'
  | 'productUnavailable'
  | 'serviceDisconnected'
  | 'serviceUnavailable'
  | 'userCancelled';

export type Answer<Data = unknown> =
  ({ code: 'ok' } & Data) | { code: Refusal };

/** What modules/daresay-billing offers. Product ids here are the stores' own. */
export interface NativeBilling {
  getProducts(
    productIds: string[]
  ): Promise<Answer<{ products: { productId: string; price: string }[] }>>;
  /** Never prompts. Both stores may answer from what the phone has cached. */
  getPurchases(): Promise<Answer<Listing>>;
  /** Shows the store's sheet, and answers when it closes. */
  purchase(productId: string): Promise<Answer<{ purchases: NativePurchase[] }>>;
  /** Finishes a transaction on the App Store, acknowledges a purchase on Play. */
  finish(purchaseId: string): Promise<Answer>;
  /** App Store only. Asks the person to sign in, then fetches their history. */
  sync?(): Promise<Answer>;
  /** Tells of purchases that change outside `purchase`. */
  addListener(
    event: 'onPurchases',
    listener: (event: { purchases: NativePurchase[] }) => void
  ): { remove(): void };
}

/** A native call rejects only on a fault that the store has no code for. */
export function answerOf<Data>(
  call: Promise<Answer<Data>>
): Promise<Answer<Data>> {
  return call.catch(() => ({ code: 'error' }));
}
