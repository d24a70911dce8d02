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
