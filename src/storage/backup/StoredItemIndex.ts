import type { Database } from '../Database';
import { getChunkKey } from '../records/pointChunk';
import type { Trip } from '../records/trip';
import { getItemKey, type ItemEntry } from './backupFormat';
import { readItemEntries } from './readItemEntries';

/** Equal for two items that differ only by id, as after a GPX import on a second phone. */
function getContentKey(entry: ItemEntry): string {
  const { type, record } = entry;
  switch (type) {
    case 'waypoint':
    case 'anchor':
      // GPX export rounds to 7 decimal places.
      return `${type} ${record.lat.toFixed(7)} ${record.lon.toFixed(7)} ${record.name}`;
    case 'route':
      return `${type} ${record.pointCount} ${Math.round(record.distanceM)} ${record.thumbnailPath} ${record.name}`;
    case 'mapRegion':
      return `${type} ${JSON.stringify(record.bounds)} ${record.minZoom} ${record.maxZoom}`;
    case 'trip':
    case 'sighting':
      return getItemKey(entry);
  }
}

/** What the phone already has, which decides what a restore adds. */
export class StoredItemIndex {
  hasActiveAnchor = false;
  private readonly contentKeys = new Set<string>();
  private readonly tripsByKey = new Map<string, Trip>();

  private constructor(
    private readonly database: Database,
    private readonly storageKeys: ReadonlySet<string>,
  ) {}

  static async load(database: Database): Promise<StoredItemIndex> {
    const keys = await database.listKeys('');
    const index = new StoredItemIndex(database, new Set(keys));
    for await (const entry of readItemEntries(database)) {
      index.contentKeys.add(getContentKey(entry));
      if (entry.type === 'trip') {
        index.tripsByKey.set(getItemKey(entry), entry.record);
      } else if (entry.type === 'anchor' && entry.record.active) {
        index.hasActiveAnchor = true;
      }
    }
    return index;
  }

  /** True even if the record is unreadable. */
  hasKey(key: string): boolean {
    return this.storageKeys.has(key);
  }

  needsItem(entry: ItemEntry): boolean {
    const isDuplicate =
      this.hasReadableRecord(getItemKey(entry)) ||
      this.contentKeys.has(getContentKey(entry));
    return !isDuplicate || this.findShorterTrip(entry) !== null;
  }

  /** `parent` is the trip or route in the backup that the chunk belongs to. */
  needsChunk(parent: ItemEntry, chunkIndex: number): boolean {
    const parentKey = getItemKey(parent);
    if (!this.hasKey(parentKey)) {
      return this.needsItem(parent);
    }
    const shorterTrip = this.findShorterTrip(parent);
    return (
      !this.hasReadableRecord(getChunkKey(parentKey, chunkIndex)) ||
      (shorterTrip !== null && chunkIndex >= shorterTrip.chunkCount - 1)
    );
  }

  private hasReadableRecord(key: string): boolean {
    return this.hasKey(key) && !this.database.unreadableKeys.has(key);
  }

  /** Finds the partial trip that was restored from a backup made while it was recording. */
  private findShorterTrip(entry: ItemEntry): Trip | null {
    const storedTrip = this.tripsByKey.get(getItemKey(entry));
    return entry.type === 'trip' &&
      storedTrip?.state === 'saved' &&
      storedTrip.pointCount < entry.record.pointCount
      ? storedTrip
      : null;
  }
}
