import { useEffect, useState } from 'react';
import type { Polyline } from '../../domain/track/simplifyTrack';
import {
  loadTrackLines,
  type TrackRecord,
  type TrackSource,
} from './loadTrackLines';

/** Empty until the first load has finished. Each new `records` array starts a load. */
export function useTrackLines(
  source: TrackSource,
  records: readonly TrackRecord[],
): Polyline[] {
  const [lines, setLines] = useState<Polyline[]>([]);

  useEffect(() => {
    let isCurrent = true;
    void loadTrackLines(source, records).then(
      (loadedLines) => isCurrent && setLines(loadedLines),
    );
    return () => {
      isCurrent = false;
    };
  }, [records, source]);

  return lines;
}
