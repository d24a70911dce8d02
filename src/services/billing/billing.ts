import {
  type Entitlement,
  type Product,
  type ProductId,
  type StoreReport,
} from '@/domain/purchases/products';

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
