import type { PathPoint } from '../../domain/track/PathPoint';
import { simplifyTrack } from '../../domain/track/simplifyTrack';
import { summarizeTrack } from '../../domain/track/summarizeTrack';
import { createThumbnailPath } from '../../domain/track/trackDrawing';
import { CHUNK_POINT_COUNT } from '../../storage/records/pointChunk';
import { ROUTE_COLLECTION, type Route } from '../../storage/records/route';
import { toIsoString } from '../../utils/timeFormat';
import { TimeSlicer } from '../../utils/TimeSlicer';

/** The record that describes `points`. Rejects if a field is invalid. */
export async function createRoute(
  fields: Pick<Route, 'id' | 'name' | 'kind'>,
  points: readonly PathPoint[],
  nowMs: number,
  timeSlicer = new TimeSlicer(),
): Promise<Route> {
  const summary = await summarizeTrack(points, timeSlicer);
  const hasElevation = points.some((point) => point.altM !== null);
  const route: Route = {
    ...fields,
    createdAt: toIsoString(nowMs),
    distanceM: summary.distanceM,
    gainM: hasElevation ? summary.gainM : null,
    lossM: hasElevation ? summary.lossM : null,
    pointCount: points.length,
    segmentCount: summary.segmentCount,
    chunkCount: Math.ceil(points.length / CHUNK_POINT_COUNT),
    thumbnailPath: createThumbnailPath(await simplifyTrack(points, timeSlicer)),
  };
  return ROUTE_COLLECTION.schema.parse(route);
}
