import { useEffect, useState } from 'react';
import { useStores } from '../../hooks/useStores';
import type { ProductsResult } from '../../stores/EntitlementStore';

/**
 * Loads the plans, and again when the connection changes. `result` is null
 * while loading. Call it from an observer.
 */
export function useProducts(): {
  result: ProductsResult | null;
  reloadProducts(): void;
} {
  const { device, entitlement } = useStores();
  const [result, setResult] = useState<ProductsResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void entitlement.fetchProducts().then((fetchedResult) => {
      if (isCurrent) {
        setResult(fetchedResult);
      }
    });
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [entitlement, device.isOnline, retryCount]);

  return { result, reloadProducts: () => setRetryCount(retryCount + 1) };
}
