import { buildTrail } from '../../domain/guidance/buildTrail';
import type { Trail } from '../../domain/guidance/Trail';
import { simplifyTrack, type Polyline } from '../../domain/track/simplifyTrack';
import { TimeSlicer } from '../../utils/TimeSlicer';
import type { AppStores } from '../AppStores';

/** Relative to the trail's length, because the whole trail is drawn in one view. */
const LINE_TOLERANCE_RATIO = 1e-4;

/** A trip is followed back to its start, and a route forwards to its end. */
export interface TrailSource {
  kind: 'trip' | 'route';
  id: string;
}

export interface LoadedTrail {
  trail: Trail;
  /** For drawing, in the stored order. */
  lines: Polyline[];
  /** True when a chunk of points could not be read. */
  isIncomplete: boolean;
}

type Dependencies = Pick<AppStores, 'trips' | 'routes'>;

async function loadPointCount(
  { trips, routes }: Dependencies,
  { kind, id }: TrailSource,
): Promise<number> {
  if (kind === 'trip') {
    await trips.repository.load();
    return trips.findTrip(id)?.pointCount ?? 0;
  }
  await routes.repository.load();
  return routes.repository.findById(id)?.pointCount ?? 0;
}

/** Rejects when `source` does not exist or has no readable point. */
export async function loadTrail(
  stores: Dependencies,
  source: TrailSource,
): Promise<LoadedTrail> {
  const isTrip = source.kind === 'trip';
  // Started before the read, so that its first slice does not extend the read's last one.
  const timeSlicer = new TimeSlicer();
  // A recording grows while its points load, so its count is read first.
  const expectedPointCount = await loadPointCount(stores, source);
  const points = await (isTrip ? stores.trips : stores.routes).loadPoints(
    source.id,
  );
  const trail = await buildTrail(
    isTrip ? points.toReversed() : points,
    timeSlicer,
  );
  const toleranceM = LINE_TOLERANCE_RATIO * trail.end.alongM;
  return {
    trail,
    lines: await simplifyTrack(points, timeSlicer, toleranceM),
    isIncomplete: points.length < expectedPointCount,
  };
}
