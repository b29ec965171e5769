import { MAP_REGION_COLLECTION } from '../../storage/records/mapRegion';
import { MEDICAL_ID_MARKER_KEY } from '../../storage/records/medicalId';
import {
  CHUNK_KEY_PREFIX,
  pointChunkSchema,
} from '../../storage/records/pointChunk';
import type { AppStores } from '../AppStores';

/** Reads each unreadable record once more, because a read can fail transiently, and deletes those that still fail. */
export async function deleteUnreadableRecords({
  database,
  regions,
}: Pick<AppStores, 'database' | 'regions'>): Promise<void> {
  const { keyPrefix: regionKeyPrefix } = MAP_REGION_COLLECTION;
  const chunkKeys = [...database.unreadableKeys].filter((key) =>
    key.startsWith(CHUNK_KEY_PREFIX),
  );
  await database.readRecords(chunkKeys, pointChunkSchema);
  await database.reloadRepositories();

  for (const key of [...database.unreadableKeys]) {
    if (key === MEDICAL_ID_MARKER_KEY) {
      // Removing the marker would delete an intact Medical ID.
      await database.saveRecords({ [key]: true });
    } else if (key.startsWith(regionKeyPrefix)) {
      await regions.deleteRegion(key.slice(regionKeyPrefix.length));
    } else {
      await database.removeRecords([key]);
    }
  }
}
