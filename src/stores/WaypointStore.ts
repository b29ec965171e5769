import { CollectionRepository } from '../storage/CollectionRepository';
import {
  WAYPOINT_COLLECTION,
  type Waypoint,
} from '../storage/records/waypoint';
import { createRecordId } from '../utils/createRecordId';
import { toIsoString } from '../utils/timeFormat';
import type { AppStores } from './AppStores';

export class WaypointStore {
  readonly repository: CollectionRepository<Waypoint>;

  constructor(
    private readonly stores: Pick<AppStores, 'services' | 'database'>,
  ) {
    this.repository = new CollectionRepository(
      stores.database,
      WAYPOINT_COLLECTION,
    );
  }

  addWaypoint(fields: Omit<Waypoint, 'id' | 'createdAt'>): Promise<boolean> {
    const nowMs = this.stores.services.clock.getNowMs();
    return this.repository.save({
      ...fields,
      id: createRecordId(nowMs),
      createdAt: toIsoString(nowMs),
    });
  }
}
