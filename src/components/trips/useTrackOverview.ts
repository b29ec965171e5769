import { useEffect, useState } from 'react';
import {
  buildTrackOverview,
  type TrackOverview,
} from '../../domain/track/trackOverview';
import { useStores } from '../../hooks/useStores';
import { logError } from '../../utils/logError';

/** Null while loading. A trip that cannot be read gives an overview with no points. */
export function useTrackOverview(tripId: string): TrackOverview | null {
  const { trips } = useStores();
  const [overview, setOverview] = useState<TrackOverview | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void trips
      .loadPoints(tripId)
      .catch((error: unknown) => {
        logError(`Loading the points of trip ${tripId}`, error);
        return [];
      })
      .then(buildTrackOverview)
      .then((loadedOverview) => {
        if (isCurrent) {
          setOverview(loadedOverview);
        }
      });
    return () => {
      isCurrent = false;
      setOverview(null);
    };
  }, [tripId, trips]);

  return overview;
}
