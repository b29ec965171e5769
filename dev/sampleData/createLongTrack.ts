import { computeDestination } from '../../src/domain/geodesy/greatCircle';
import type { TrackPoint } from '../../src/domain/track/TrackPoint';
import { MS_PER_SECOND } from '../../src/utils/timeConstants';
import { DEFAULT_TIME_MS } from '../fakes/FakeClock';
import { DEFAULT_POSITION } from '../fakes/FakeLocationSource';

const POINT_SPACING_M = 2;
const POINT_INTERVAL_MS = 2 * MS_PER_SECOND;
const SPIRAL_PITCH_M = 600;

/** A winding walk along a spiral that ends at `DEFAULT_POSITION` at `DEFAULT_TIME_MS`. */
export function createLongTrack(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const remainingCount = pointCount - 1 - index;
    const remainingM = remainingCount * POINT_SPACING_M;
    const radiusM = Math.sqrt((remainingM * SPIRAL_PITCH_M) / Math.PI);
    const windingM =
      30 * Math.sin(remainingM / 70) + 5 * Math.sin(remainingM / 11);
    const { lat, lon } = computeDestination(
      DEFAULT_POSITION,
      (360 * radiusM) / SPIRAL_PITCH_M,
      radiusM + windingM,
    );
    return {
      lat: Number(lat.toFixed(7)),
      lon: Number(lon.toFixed(7)),
      timeMs: DEFAULT_TIME_MS - remainingCount * POINT_INTERVAL_MS,
      altM: 800,
      accuracyM: 4,
      segmentIndex: 0,
    };
  });
}
