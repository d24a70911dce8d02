export const PACK_IDS = ['dating', 'career', 'everyday'] as const;
export const PRODUCT_IDS = [...PACK_IDS, 'bundle'] as const;

export type PackId = (typeof PACK_IDS)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];

/** `price` is formatted by the store, in the buyer's currency. */
export type Product = { id: ProductId; price: string };

export type Entitlement = {
  productId: ProductId;
  purchasedAt: string;
  transactionId: string;
};

/** The store's own word. An entitlement that it does not mention stays as it was. */
export type StoreReport = {
  /** Paid for and verified. */
  granted: Entitlement[];
  /** Known not to be owned. */
  revoked: ProductId[];
  /** Waiting for payment or approval. */
  pending: ProductId[];
};

export type BillingResult =
  | { status: 'answered'; report: StoreReport }
  | {
      status: 'pending' | 'cancelled' | 'unverified' | 'unreachable' | 'failed';
    };

/** One-time purchases through the app store. Only `getProducts` and `finish` reject. */
export interface Billing {
  /** Rejects when the store cannot be reached. */
  getProducts(): Promise<Product[]>;
  buy(productId: ProductId): Promise<BillingResult>;
  /** May ask the person to sign in, so only Restore purchases calls it. */
  restore(): Promise<BillingResult>;
  /** Asks what is owned, without any prompt. */
  refresh(): Promise<BillingResult>;
  /** Tells of purchases that finish, or are revoked, outside `buy`. */
  onReport(listener: (report: StoreReport) => void): () => void;
  /** Confirms delivery once the entitlement is stored. Safe to repeat. */
  finish(entitlement: Entitlement): Promise<void>;
}
