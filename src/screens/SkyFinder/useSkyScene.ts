import { compareStructural, computed } from 'mobx';
import { useMemo } from 'react';
import { buildSkyScene, type SkyScene } from '../../domain/sky/skyScene';
import { useStores } from '../../hooks/useStores';
import { MS_PER_SECOND } from '../../utils/timeConstants';

/** Rounding to these steps moves a star by at most 0.03°. */
const TIME_STEP_MS = 10 * MS_PER_SECOND;
const POSITION_STEP_DEG = 0.01;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** The sky at the last known position, or null without one. Call it from an observer. */
export function useSkyScene(): SkyScene | null {
  const { location, time } = useStores();
  const viewpoint = useMemo(
    () =>
      computed(
        () =>
          location.lastFix && {
            lat: roundToStep(location.lastFix.lat, POSITION_STEP_DEG),
            lon: roundToStep(location.lastFix.lon, POSITION_STEP_DEG),
            timeMs: roundToStep(time.nowMs, TIME_STEP_MS),
          },
        { equals: compareStructural },
      ),
    [location, time],
  ).get();

  return useMemo(
    () => viewpoint && buildSkyScene(viewpoint, viewpoint.timeMs),
    [viewpoint],
  );
}
