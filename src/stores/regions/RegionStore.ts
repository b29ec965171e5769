import { CollectionRepository } from '../../storage/CollectionRepository';
import {
  MAP_REGION_COLLECTION,
  type MapRegion,
} from '../../storage/records/mapRegion';
import type { AppStores } from '../AppStores';

export class RegionStore {
  readonly repository: CollectionRepository<MapRegion>;

  constructor(stores: Pick<AppStores, 'database'>) {
    this.repository = new CollectionRepository(
      stores.database,
      MAP_REGION_COLLECTION,
    );
  }

  /** Newest first, once `repository` has loaded. */
  get sortedRegions(): MapRegion[] {
    return [...this.repository.items].sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }
}
