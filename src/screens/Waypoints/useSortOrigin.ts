import { autorun } from 'mobx';
import { useEffect, useState } from 'react';
import { computeDistanceM } from '../../domain/geodesy/greatCircle';
import type { LatLon } from '../../domain/geodesy/LatLon';
import { useStores } from '../../hooks/useStores';

const MIN_MOVEMENT_M = 25;

/** Follows the last fix in steps, so that GPS noise neither sorts again nor moves a row under a finger. */
export function useSortOrigin(): LatLon | null {
  const { location } = useStores();
  const [origin, setOrigin] = useState<LatLon | null>(() => location.lastFix);

  useEffect(
    () =>
      autorun(() => {
        const fix = location.lastFix;
        if (
          fix === null ||
          origin === null ||
          computeDistanceM(origin, fix) >= MIN_MOVEMENT_M
        ) {
          setOrigin(fix);
        }
      }),
    [location, origin],
  );
  return origin;
}
