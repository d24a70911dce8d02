import {
  type Entitlement,
  PACK_IDS,
  type PackId,
  type ProductId,
  type StoreReport,
} from './products';

export const packsIn = (productId: ProductId): readonly PackId[] =>
  productId === 'bundle' ? PACK_IDS : [productId];

export const ownedPacks = (entitlements: readonly Entitlement[]): PackId[] =>
  PACK_IDS.filter((pack) =>
    entitlements.some((each) => packsIn(each.productId).includes(pack))
  );

/** An entitlement goes only when the store says so. */
export function applyReport(
  entitlements: readonly Entitlement[],
  { granted, revoked }: StoreReport
): Entitlement[] {
  const mentioned = [...revoked, ...granted.map((each) => each.productId)];
  return [
    ...entitlements.filter((each) => !mentioned.includes(each.productId)),
    ...granted,
  ];
}
