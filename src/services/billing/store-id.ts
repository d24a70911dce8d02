import { type ProductId } from './billing';

/** The product's id in App Store Connect and in the Play Console. */
export function storeId(productId: ProductId): string {
  return `app.daresay.journal.${productId}`;
}
