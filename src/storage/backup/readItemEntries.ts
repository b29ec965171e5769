import { splitIntoBatches } from '../../utils/arrays';
import type { Database } from '../Database';
import { BACKUP_COLLECTIONS, ITEM_TYPES, type ItemEntry } from './backupFormat';

const ITEMS_PER_READ = 100;

/** Yields every readable item of every collection. */
export async function* readItemEntries(
  database: Database,
): AsyncGenerator<ItemEntry> {
  for (const type of ITEM_TYPES) {
    const { keyPrefix, schema } = BACKUP_COLLECTIONS[type];
    const keys = await database.listKeys(keyPrefix);
    for (const batch of splitIntoBatches(keys, ITEMS_PER_READ)) {
      for (const record of await database.readRecords<unknown>(batch, schema)) {
        // `schema` belongs to `type`, which TypeScript cannot correlate.
        yield { type, record } as ItemEntry;
      }
    }
  }
}
