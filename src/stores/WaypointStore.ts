import { getWaypointIcon } from '../data/waypointIcons';
import {
  GPX_FILE_TYPE,
  writeGpx,
  type ExportedWaypoint,
} from '../domain/gpx/writeGpx';
import { formatWaypointShareText } from '../domain/waypoints/formatWaypointShareText';
import { CollectionRepository } from '../storage/CollectionRepository';
import {
  WAYPOINT_COLLECTION,
  type Waypoint,
} from '../storage/records/waypoint';
import { createRecordId } from '../utils/createRecordId';
import { toIsoString } from '../utils/timeFormat';
import type { AppStores } from './AppStores';

export type WaypointFields = Omit<Waypoint, 'id' | 'createdAt'>;

type Dependencies = Pick<AppStores, 'services' | 'database' | 'preferences'>;

function toExportedWaypoint(waypoint: Waypoint): ExportedWaypoint {
  return {
    name: waypoint.name,
    lat: waypoint.lat,
    lon: waypoint.lon,
    altM: waypoint.elevationM,
    timeMs: Date.parse(waypoint.createdAt),
    description: waypoint.description,
    symbol: getWaypointIcon(waypoint.icon).gpxSymbols[0],
  };
}

export class WaypointStore {
  readonly repository: CollectionRepository<Waypoint>;

  constructor(private readonly stores: Dependencies) {
    this.repository = new CollectionRepository(
      stores.database,
      WAYPOINT_COLLECTION,
    );
  }

  /** Resolves with false if the write is being retried, and rejects if a field is invalid. */
  addWaypoint(fields: WaypointFields): Promise<boolean> {
    const nowMs = this.stores.services.clock.getNowMs();
    return this.saveWaypoint({
      ...fields,
      id: createRecordId(nowMs),
      createdAt: toIsoString(nowMs),
    });
  }

  updateWaypoint(waypoint: Waypoint, fields: WaypointFields): Promise<boolean> {
    return this.saveWaypoint({ ...waypoint, ...fields });
  }

  deleteWaypoints(waypoints: readonly Waypoint[]): Promise<boolean> {
    return this.repository.removeMany(waypoints.map(({ id }) => id));
  }

  /** Opens the share sheet with the waypoint in every coordinate format. */
  shareWaypoint(waypoint: Waypoint): Promise<void> {
    const { preferences, services } = this.stores;
    return services.sharing.shareText(
      formatWaypointShareText(
        waypoint,
        preferences.settings.coordOrder,
        preferences.formatter,
      ),
    );
  }

  /** Opens the share sheet with a GPX file. */
  exportWaypoints(
    waypoints: readonly Waypoint[],
    baseName: string,
  ): Promise<void> {
    return this.stores.services.sharing.shareFile({
      ...GPX_FILE_TYPE,
      baseName,
      chunks: writeGpx({ waypoints: waypoints.map(toExportedWaypoint) }),
    });
  }

  private async saveWaypoint(waypoint: Waypoint): Promise<boolean> {
    return this.repository.save(WAYPOINT_COLLECTION.schema.parse(waypoint));
  }
}
