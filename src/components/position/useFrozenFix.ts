import { useState } from 'react';
import { computeDistanceM } from '../../domain/geodesy/greatCircle';
import {
  isStaleFix,
  MAX_ACCURACY_M,
  type LocationFix,
} from '../../domain/geodesy/LocationFix';
import { useStores } from '../../hooks/useStores';
import { showToast } from '../ToastHost';

export interface FixUpdate {
  /** Null when GPS error explains the difference. */
  movedDistanceM: number | null;
  onAccept(): void;
}

/**
 * Holds the first fix, because digits that changed halfway through a reading
 * would mix two positions. `update` offers the last fix once the held one is
 * stale or the user has moved. Call it from an observer.
 */
export function useFrozenFix(): {
  fix: LocationFix | null;
  update: FixUpdate | null;
} {
  const { lastFix } = useStores().location;
  const [fix, setFix] = useState(lastFix);

  if (fix === null && lastFix !== null) {
    setFix(lastFix);
  }
  if (fix === null || lastFix === null) {
    return { fix, update: null };
  }
  const distanceM = computeDistanceM(fix, lastFix);
  const hasMoved = distanceM > Math.max(MAX_ACCURACY_M, lastFix.accuracyM);
  if (!hasMoved && !isStaleFix(fix, lastFix.timeMs)) {
    return { fix, update: null };
  }
  return {
    fix,
    update: {
      movedDistanceM: hasMoved ? distanceM : null,
      onAccept() {
        setFix(lastFix);
        showToast('Updated. Read it again from the start.');
      },
    },
  };
}
