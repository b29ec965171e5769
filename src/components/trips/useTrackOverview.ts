import { useEffect, useState } from 'react';
import {
  buildTrackOverview,
  type TrackOverview,
} from '../../domain/track/trackOverview';
import { logError } from '../../utils/logError';
import type { TrackSource } from '../map/loadTrackLines';

/** Null while loading. A track that cannot be read gives an overview with no points. */
export function useTrackOverview(
  source: TrackSource,
  recordId: string,
): TrackOverview | null {
  const [overview, setOverview] = useState<TrackOverview | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void source
      .loadPoints(recordId)
      .catch((error: unknown) => {
        logError(`Loading the points of record ${recordId}`, error);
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
  }, [recordId, source]);

  return overview;
}
