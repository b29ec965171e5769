import type { PathPoint } from '../../src/domain/track/PathPoint';
import { simplifyTrack } from '../../src/domain/track/simplifyTrack';
import { summarizeTrack } from '../../src/domain/track/summarizeTrack';
import { createThumbnailPath } from '../../src/domain/track/trackDrawing';
import { TRIP_COLLECTION, type Trip } from '../../src/storage/records/trip';
import { toIsoString } from '../../src/utils/timeFormat';

/** The record of a finished track, dated `nowMs` if no point has a time. Rejects if a field is invalid. */
export async function createSavedTrip(
  fields: Pick<Trip, 'id' | 'name' | 'chunkCount'>,
  points: readonly PathPoint[],
  nowMs: number,
): Promise<Trip> {
  const hasTime = (point: PathPoint) => point.timeMs !== null;
  const trip: Trip = {
    ...fields,
    ...(await summarizeTrack(points)),
    startedAt: toIsoString(points.find(hasTime)?.timeMs ?? nowMs),
    endedAt: toIsoString(points.findLast(hasTime)?.timeMs ?? nowMs),
    state: 'saved',
    pointCount: points.length,
    thumbnailPath: createThumbnailPath(await simplifyTrack(points)),
  };
  return TRIP_COLLECTION.schema.parse(trip);
}
