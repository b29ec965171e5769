import type { LatLon } from '../../domain/geodesy/LatLon';
import type { GpxDocument } from '../../domain/gpx/GpxDocument';
import type { Polyline } from '../../domain/track/simplifyTrack';
import { decimateLines } from '../../domain/track/trackDrawing';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import type { AppStores } from '../AppStores';
import {
  GpxImportError,
  MAX_ROUTE_COUNT,
  MAX_WAYPOINT_COUNT,
} from './GpxImportError';
import { listPaths, planRoutes, type RoutePlan } from './planRoutes';
import { planWaypoints, type WaypointPlan } from './planWaypoints';

const OVERVIEW_LINE_COUNT = 300;
const OVERVIEW_VERTEX_COUNT = 600;
const OVERVIEW_MARKER_COUNT = 60;

/** A sample of the whole file that is small enough to draw at once. */
export interface FileOverview {
  lines: Polyline[];
  markers: LatLon[];
}

/** What an import would add and skip. */
export interface ImportPlan extends WaypointPlan, RoutePlan {
  fileName: string;
  overview: FileOverview;
}

export function hasNewRecords(plan: ImportPlan): boolean {
  return plan.newRoutes.length > 0 || plan.newWaypoints.length > 0;
}

function sampleItems<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0);
}

/** Compares `gpx` with the saved records. It writes nothing. */
export async function createImportPlan(
  gpx: GpxDocument,
  fileName: string,
  stores: Pick<AppStores, 'services' | 'waypoints' | 'routes'>,
  timeSlicer: TimeSlicer,
): Promise<ImportPlan> {
  const { services, waypoints, routes } = stores;
  if (gpx.waypoints.length > MAX_WAYPOINT_COUNT) {
    throw new GpxImportError('tooManyWaypoints', gpx.waypoints.length);
  }
  const pathCount = gpx.routes.length + gpx.tracks.length;
  if (pathCount > MAX_ROUTE_COUNT) {
    throw new GpxImportError('tooManyRoutes', pathCount);
  }
  const paths = listPaths(gpx, fileName);
  if (paths.length === 0 && gpx.waypoints.length === 0) {
    throw new GpxImportError('noContent');
  }

  for (const { repository } of [waypoints, routes]) {
    await repository.load();
    if (repository.status === 'failed') {
      throw new GpxImportError('storageUnreadable');
    }
  }

  const nowMs = services.clock.getNowMs();
  const savedWaypoints = waypoints.repository.items;
  const segments = paths.flatMap((path) => path.segments);
  return {
    fileName,
    ...(await planWaypoints(gpx.waypoints, savedWaypoints, nowMs, timeSlicer)),
    ...(await planRoutes(paths, routes, nowMs, timeSlicer)),
    overview: {
      lines: decimateLines(
        sampleItems(segments, OVERVIEW_LINE_COUNT),
        OVERVIEW_VERTEX_COUNT,
      ),
      markers: sampleItems(gpx.waypoints, OVERVIEW_MARKER_COUNT),
    },
  };
}
