import { type ProductId } from '@/domain/purchases/products';

/** The product's id in App Store Connect and in the Play Console. */
export function storeId(productId: ProductId): string {
  return `app.daresay.journal.${productId}`;
}
