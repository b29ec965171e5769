import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';

/** Loads the regions. A failed load counts too, so that the map still opens. Call it from an observer. */
export function useAreRegionsLoaded(): boolean {
  const { regions } = useStores();
  useEffect(() => {
    void regions.loadRegions();
  }, [regions]);
  return regions.hasFinishedLoading;
}
