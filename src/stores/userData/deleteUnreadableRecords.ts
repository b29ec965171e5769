import { BACKUP_COLLECTIONS } from '../../storage/backup/backupFormat';
import { MAP_REGION_COLLECTION } from '../../storage/records/mapRegion';
import { MEDICAL_ID_MARKER_KEY } from '../../storage/records/medicalId';
import {
  CHUNK_KEY_PREFIX,
  pointChunkSchema,
} from '../../storage/records/pointChunk';
import type { AppStores } from '../AppStores';

/** The records that a repository reads only on first use, or that have no repository. */
const LAZY_COLLECTIONS = [
  ...Object.values(BACKUP_COLLECTIONS),
  { keyPrefix: CHUNK_KEY_PREFIX, schema: pointChunkSchema },
];

/** Reads each unreadable record once more, because a read can fail transiently, and deletes those that still fail. */
export async function deleteUnreadableRecords({
  database,
  regions,
}: Pick<AppStores, 'database' | 'regions'>): Promise<void> {
  const { keyPrefix: regionKeyPrefix } = MAP_REGION_COLLECTION;
  for (const { keyPrefix, schema } of LAZY_COLLECTIONS) {
    await database.readRecords<unknown>(
      [...database.unreadableKeys].filter((key) => key.startsWith(keyPrefix)),
      schema,
    );
  }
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
