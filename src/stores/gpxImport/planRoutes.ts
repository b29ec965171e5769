import type { GpxDocument } from '../../domain/gpx/GpxDocument';
import type { PathPoint } from '../../domain/track/PathPoint';
import type { Route } from '../../storage/records/route';
import { splitIntoBatches } from '../../utils/arrays';
import { createRecordId } from '../../utils/createRecordId';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { createRoute } from '../routes/createRoute';
import type { RouteStore } from '../routes/RouteStore';
import { normalizeName, truncateName } from './importNames';

const BATCH_POINT_COUNT = 5000;

/** A route or track of the file, with at least one point. */
export interface ImportedPath extends Pick<Route, 'name' | 'kind'> {
  segments: PathPoint[][];
}

export interface RoutePlan {
  newRoutes: { route: Route; points: PathPoint[] }[];
  /** For each path that is skipped, the saved route with the same points. */
  duplicateRoutes: Route[];
}

/** A path without a name takes the document's name, or else the file's. */
export function listPaths(gpx: GpxDocument, fileName: string): ImportedPath[] {
  const fallbackName =
    normalizeName(gpx.name) ||
    normalizeName(fileName.replace(/(\.gpx|\.xml)+$/i, '')) ||
    'Route';
  const paths = [
    ...gpx.routes.map(({ name, points }): ImportedPath => ({
      kind: 'route',
      name,
      segments: [points],
    })),
    ...gpx.tracks.map((track): ImportedPath => ({ kind: 'track', ...track })),
  ].filter(({ segments }) => segments.some((points) => points.length > 0));

  return paths.map((path, index) => ({
    ...path,
    name:
      truncateName(normalizeName(path.name)) ||
      truncateName(fallbackName, paths.length > 1 ? ` ${index + 1}` : ''),
  }));
}

async function joinSegments(
  segments: readonly PathPoint[][],
  timeSlicer: TimeSlicer,
): Promise<PathPoint[]> {
  const points: PathPoint[] = [];
  for (const segment of segments) {
    for (const batch of splitIntoBatches(segment, BATCH_POINT_COUNT)) {
      points.push(...batch);
      await timeSlicer.yieldIfDue();
    }
  }
  return points;
}

export async function planRoutes(
  paths: readonly ImportedPath[],
  routes: RouteStore,
  nowMs: number,
  timeSlicer: TimeSlicer,
): Promise<RoutePlan> {
  const plan: RoutePlan = { newRoutes: [], duplicateRoutes: [] };
  for (const { name, kind, segments } of paths) {
    const points = await joinSegments(segments, timeSlicer);
    const fields = { id: createRecordId(nowMs), name, kind };
    const route = await createRoute(fields, points, nowMs, timeSlicer);
    const duplicate = await routes.findDuplicate(route, points, timeSlicer);
    if (duplicate === null) {
      plan.newRoutes.push({ route, points });
    } else {
      plan.duplicateRoutes.push(duplicate);
    }
  }
  return plan;
}
