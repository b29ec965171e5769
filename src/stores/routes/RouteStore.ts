import { computed, makeObservable } from 'mobx';
import { GPX_FILE_TYPE, writeGpx } from '../../domain/gpx/writeGpx';
import { isSamePoint } from '../../domain/track/isSamePoint';
import type { PathPoint } from '../../domain/track/PathPoint';
import { CollectionRepository } from '../../storage/CollectionRepository';
import { nameSchema } from '../../storage/records/fields';
import {
  getRouteKey,
  ROUTE_COLLECTION,
  type Route,
} from '../../storage/records/route';
import { getElement } from '../../utils/arrays';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import type { AppStores } from '../AppStores';
import { sortNewestFirst } from '../sortNewestFirst';

/** Rounding the points on export changes a length by far less than this. */
const LENGTH_TOLERANCE_M = 50;

type Dependencies = Pick<AppStores, 'services' | 'database' | 'pointChunks'>;

export class RouteStore {
  readonly repository: CollectionRepository<Route>;

  constructor(private readonly stores: Dependencies) {
    this.repository = new CollectionRepository(
      stores.database,
      ROUTE_COLLECTION,
    );
    makeObservable(this, { sortedRoutes: computed });
  }

  /** Newest import first, and by name within an import, once `repository` has loaded. */
  get sortedRoutes(): Route[] {
    const routesByName = [...this.repository.items].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
    return sortNewestFirst(routesByName, (route) => route.createdAt);
  }

  /** Fewer points than `pointCount` means a damaged chunk. Rejects for an unknown `routeId`. */
  async loadPoints(routeId: string): Promise<PathPoint[]> {
    const { database, pointChunks } = this.stores;
    const routeKey = getRouteKey(routeId);
    const route = await database.readRecord(routeKey, ROUTE_COLLECTION.schema);
    if (route === null) {
      throw new Error(
        `routeId must name a readable route, received ${routeId}`,
      );
    }
    return pointChunks.readPoints(routeKey, route.chunkCount);
  }

  /** Finds a saved route, of any name, with the `points` of the unsaved `route`. Load `repository` first. */
  async findDuplicate(
    route: Route,
    points: readonly PathPoint[],
    timeSlicer: TimeSlicer,
  ): Promise<Route | null> {
    const candidates = this.repository.items.filter(
      ({ pointCount, segmentCount, distanceM }) =>
        pointCount === route.pointCount &&
        segmentCount === route.segmentCount &&
        Math.abs(distanceM - route.distanceM) < LENGTH_TOLERANCE_M,
    );
    for (const candidate of candidates) {
      if (await this.hasPoints(candidate, points, timeSlicer)) {
        return candidate;
      }
    }
    return null;
  }

  /** Opens the share sheet with a GPX file. */
  exportRoute({ id, name, kind, chunkCount }: Route): Promise<void> {
    const { pointChunks, services } = this.stores;
    const pointBatches = pointChunks.readChunks(getRouteKey(id), chunkCount);
    const paths = [{ name, pointBatches }];
    return services.sharing.shareFile({
      ...GPX_FILE_TYPE,
      baseName: name,
      chunks: writeGpx(
        kind === 'route' ? { routes: paths } : { tracks: paths },
      ),
    });
  }

  renameRoute(route: Route, name: string): Promise<boolean> {
    return this.repository.save({ ...route, name: nameSchema.parse(name) });
  }

  /** If removing the record has to be retried, a later launch removes the chunks as orphans. */
  async deleteRoute({ id, chunkCount }: Route): Promise<void> {
    if (await this.repository.remove(id)) {
      await this.stores.pointChunks.removeChunks(getRouteKey(id), chunkCount);
    }
  }

  /** False when a chunk is damaged, so that importing the file again restores the route. */
  private async hasPoints(
    { id, chunkCount }: Route,
    points: readonly PathPoint[],
    timeSlicer: TimeSlicer,
  ): Promise<boolean> {
    const { pointChunks } = this.stores;
    const chunks = pointChunks.readChunks(getRouteKey(id), chunkCount);
    let pointIndex = 0;
    for await (const savedPoints of chunks) {
      for (const savedPoint of savedPoints) {
        if (!isSamePoint(savedPoint, getElement(points, pointIndex))) {
          return false;
        }
        pointIndex += 1;
      }
      await timeSlicer.yieldIfDue();
    }
    return pointIndex === points.length;
  }
}
