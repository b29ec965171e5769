import dayjs from 'dayjs';
import type { SharedFile } from '../../services/Sharing';
import {
  exportedSettingsSchema,
  countItems,
  getItemKey,
  type BackupEntry,
  type ItemEntry,
} from '../../storage/backup/backupFormat';
import { readItemEntries } from '../../storage/backup/readItemEntries';
import { serializeBackup } from '../../storage/backup/serializeBackup';
import { medicalDetailsSchema } from '../../storage/records/medicalId';
import {
  getChunkKey,
  pointChunkSchema,
} from '../../storage/records/pointChunk';
import type { AppStores } from '../AppStores';
import { assertNotAborted, type TaskOptions } from './TaskOptions';

type Dependencies = Pick<
  AppStores,
  'services' | 'database' | 'medicalId' | 'preferences' | 'sightings'
>;

interface ExportOptions extends TaskOptions {
  includesMedicalId: boolean;
}

/** Yields the points of a trip or route, or the photo of a sighting. */
async function* readAttachments(
  item: ItemEntry,
  { database, sightings }: Dependencies,
): AsyncGenerator<BackupEntry> {
  if (item.type === 'trip' || item.type === 'route') {
    const parentKey = getItemKey(item);
    const { chunkCount } = item.record;
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const key = getChunkKey(parentKey, chunkIndex);
      const chunk = await database.readRecord(key, pointChunkSchema);
      if (chunk !== null) {
        yield { type: 'points', parentKey, chunkIndex, chunk };
      }
    }
  } else if (item.type === 'sighting') {
    const base64 = await sightings.exportPhoto(item.record);
    if (base64 !== null) {
      yield { type: 'photo', sightingId: item.record.id, base64 };
    }
  }
}

/** Every record passes the schema that a restore applies, so every export can be restored. */
async function* readEntries(
  stores: Dependencies,
  includesMedicalId: boolean,
): AsyncGenerator<BackupEntry> {
  const { database, medicalId, preferences } = stores;
  yield {
    type: 'settings',
    record: exportedSettingsSchema.parse(preferences.settings),
  };
  if (includesMedicalId && medicalId.record !== null) {
    yield {
      type: 'medicalId',
      record: medicalDetailsSchema.parse(medicalId.record),
    };
  }
  for await (const item of readItemEntries(database)) {
    yield item;
    yield* readAttachments(item, stores);
  }
}

async function* readEntriesWithProgress(
  stores: Dependencies,
  { includesMedicalId, signal, onProgress }: ExportOptions,
): AsyncGenerator<BackupEntry> {
  const keys = await stores.database.listKeys('');
  const estimatedEntryCount = keys.length + countItems(keys).sighting;
  let entryCount = 0;
  for await (const entry of readEntries(stores, includesMedicalId)) {
    yield entry;
    assertNotAborted(signal);
    entryCount += 1;
    onProgress?.(Math.min(1, entryCount / estimatedEntryCount));
  }
}

/** Unreadable records are left out. */
function createBackupFile(
  stores: Dependencies,
  options: ExportOptions,
): SharedFile {
  const nowMs = stores.services.clock.getNowMs();
  return {
    baseName: `Backbearing backup ${dayjs(nowMs).format('YYYY-MM-DD')}`,
    extension: 'jsonl',
    mimeType: 'application/octet-stream',
    chunks: serializeBackup(readEntriesWithProgress(stores, options), nowMs),
  };
}

/** Writes the backup and opens the share sheet. */
export function exportBackupFile(
  stores: Dependencies,
  options: ExportOptions,
): Promise<void> {
  return stores.services.sharing.shareFile(createBackupFile(stores, options));
}

/** Writes the backup and asks for a location. Resolves with false when the user cancels. */
export function saveBackupFile(
  stores: Dependencies,
  options: ExportOptions,
): Promise<boolean> {
  return stores.services.sharing.saveFile(createBackupFile(stores, options));
}
