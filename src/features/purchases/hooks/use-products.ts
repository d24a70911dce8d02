import { useEffect, useState } from 'react';

import { type Product } from '@/domain/purchases/products';
import { useServices } from '@/store/hooks';

export type Prices = Product[] | 'loading' | 'unreachable';

export function useProducts(): { prices: Prices; retry: () => void } {
  const { billing } = useServices();
  const [prices, setPrices] = useState<Prices>('loading');
  useEffect(() => {
    if (prices === 'loading') {
      billing.getProducts().then(setPrices, () => setPrices('unreachable'));
    }
  }, [billing, prices]);
  return { prices, retry: () => setPrices('loading') };
}
