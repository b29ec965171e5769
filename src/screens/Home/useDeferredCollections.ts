import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';
import { MAINTENANCE_DELAY_MS } from '../../stores/AppStores';

/**
 * Loads the collections that Pro tiles summarize. Their size is unbounded, so
 * they load after start-up. Call it from an observer.
 */
export function useDeferredCollections(): void {
  const { anchors, entitlement, services, trips } = useStores();
  const { hasPro } = entitlement;

  useEffect(() => {
    if (!hasPro) {
      return undefined;
    }
    return services.clock.setTimeout(() => {
      void anchors.repository.load();
      void trips.repository.load();
    }, MAINTENANCE_DELAY_MS);
  }, [anchors, hasPro, services, trips]);
}
