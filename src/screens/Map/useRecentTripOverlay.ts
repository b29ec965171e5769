import { useEffect, useMemo } from 'react';
import { useMapPalette } from '../../components/map/useMapPalette';
import { useTrackLines } from '../../components/map/useTrackLines';
import { buildRecentTripOverlay } from '../../domain/map/overlays/lineOverlays';
import type { MapOverlay } from '../../domain/map/overlays/MapOverlay';
import { useStores } from '../../hooks/useStores';
import { MS_PER_DAY } from '../../utils/timeConstants';

const MAX_TRIP_AGE_MS = 7 * MS_PER_DAY;

/** The trips that ended in the last 7 days, which lead back on a trek saved day by day. Call it from an observer. */
export function useRecentTripOverlay(): MapOverlay {
  const { services, trips } = useStores();
  const { savedTrips } = trips;
  const palette = useMapPalette();
  const recentTrips = useMemo(() => {
    const minEndMs = services.clock.getNowMs() - MAX_TRIP_AGE_MS;
    return savedTrips.filter(
      ({ startedAt, endedAt }) => Date.parse(endedAt ?? startedAt) >= minEndMs,
    );
  }, [savedTrips, services]);
  const lines = useTrackLines(trips, recentTrips);

  useEffect(() => {
    void trips.repository.load();
  }, [trips]);

  return useMemo(
    () => buildRecentTripOverlay(lines, palette),
    [lines, palette],
  );
}
