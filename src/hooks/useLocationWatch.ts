import { useEffect } from 'react';
import type { LocationConsumer } from '../stores/location/LocationStore';
import { useIsScreenActive } from './useIsScreenActive';
import { useStores } from './useStores';

/** Keeps position fixes arriving while the screen is active. */
export function useLocationWatch(consumer: LocationConsumer): void {
  const { location } = useStores();
  const isActive = useIsScreenActive();

  useEffect(
    () => (isActive ? location.acquire(consumer) : undefined),
    [consumer, isActive, location],
  );
}
