import { useCallback, useEffect, useState } from 'react';

import { type Product } from '@/domain/purchases/products';
import { useActions, useAppState } from '@/store/hooks';

export type Prices = Product[] | 'loading' | 'unreachable';

/** Until it has prices, asks again whenever the store has answered anything else. */
export function useProducts(): { prices: Prices; retry: () => void } {
  const { getProducts } = useActions();
  // Each answer from the store replaces this list.
  const pending = useAppState((state) => state.pendingProducts);
  const [products, setProducts] = useState<Product[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const load = useCallback(
    () => void getProducts().then(setProducts, () => setHasFailed(true)),
    [getProducts]
  );
  useEffect(() => {
    if (!products) load();
  }, [load, pending, products]);

  return {
    prices: products ?? (hasFailed ? 'unreachable' : 'loading'),
    retry() {
      setHasFailed(false);
      load();
    },
  };
}
