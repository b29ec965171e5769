import dayjs from 'dayjs';
import type { PathPoint } from '../../domain/track/PathPoint';
import { simplifyTrack } from '../../domain/track/simplifyTrack';
import { summarizeTrack } from '../../domain/track/summarizeTrack';
import { createThumbnailPath } from '../../domain/track/trackDrawing';
import { TRIP_COLLECTION, type Trip } from '../../storage/records/trip';
import { createRecordId } from '../../utils/createRecordId';
import { toIsoString } from '../../utils/timeFormat';

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** An empty recording, with a name such as "Saturday afternoon". */
export function createRecordingTrip(nowMs: number): Trip {
  const now = dayjs(nowMs);
  return {
    id: createRecordId(nowMs),
    name: `${now.format('dddd')} ${getDayPeriod(now.hour())}`,
    startedAt: toIsoString(nowMs),
    endedAt: null,
    state: 'recording',
    distanceM: 0,
    gainM: 0,
    lossM: 0,
    pointCount: 0,
    durationMs: 0,
    movingTimeMs: 0,
    segmentCount: 0,
    chunkCount: 0,
    thumbnailPath: '',
  };
}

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
