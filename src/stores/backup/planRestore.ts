import { compareStructural } from 'mobx';
import type { MedicalDetails } from '../../domain/medicalId/medicalId';
import type { PickedDocument } from '../../services/DocumentPicker';
import {
  exportedSettingsSchema,
  getItemKey,
  type ExportedSettings,
  type ItemEntry,
} from '../../storage/backup/backupFormat';
import { parseBackup } from '../../storage/backup/parseBackup';
import { StoredItemIndex } from '../../storage/backup/StoredItemIndex';
import type { RecordsByKey } from '../../storage/Database';
import { getChunkKey, type PointChunk } from '../../storage/records/pointChunk';
import type { Sighting } from '../../storage/records/sighting';
import type { AppStores } from '../AppStores';
import { assertNotAborted, type TaskOptions } from './TaskOptions';

/** What a backup would add to this phone, without the points and photos of its new items. */
export interface RestorePlan {
  createdAt: string;
  newItems: RecordsByKey;
  duplicateItemKeys: string[];
  /** The damaged or missing chunks of the trips and routes that the phone has. */
  repairedChunks: RecordsByKey;
  /** Null unless they differ from the phone's. */
  settings: ExportedSettings | null;
  hasMedicalId: boolean;
  /** Null unless the backup has a Medical ID and the phone has none. */
  medicalDetails: MedicalDetails | null;
}

/** The `stage` functions receive the data that has no effect until its item is saved. */
interface PlanOptions extends TaskOptions {
  stageChunk?(key: string, chunk: PointChunk): Promise<void>;
  stagePhoto?(sighting: Sighting, base64: string): Promise<void>;
}

async function* readFileChunks(
  file: PickedDocument,
  { signal, onProgress }: TaskOptions,
): AsyncGenerator<string> {
  let readLength = 0;
  for await (const chunk of file.readChunks({ isStrict: true })) {
    yield chunk;
    assertNotAborted(signal);
    // A backup is nearly all ASCII, so characters approximate bytes.
    readLength += chunk.length;
    onProgress?.(Math.min(1, readLength / file.sizeBytes));
  }
}

/** Removes the state that was true only on the exporting phone. */
function toRestoredRecord(
  { type, record }: ItemEntry,
  exportedAt: string,
  index: StoredItemIndex,
): ItemEntry['record'] {
  switch (type) {
    case 'trip':
      return {
        ...record,
        state: 'saved',
        endedAt: record.endedAt ?? exportedAt,
      };
    case 'anchor':
      // A restore must not change the target of the needle.
      return { ...record, active: record.active && !index.hasActiveAnchor };
    case 'mapRegion':
      return {
        ...record,
        state: 'failed',
        failureReason: 'missing',
        progress: 0,
        sizeBytes: 0,
      };
    default:
      return record;
  }
}

export function hasNewRecords(plan: RestorePlan): boolean {
  return (
    Object.keys(plan.newItems).length > 0 ||
    Object.keys(plan.repairedChunks).length > 0 ||
    plan.medicalDetails !== null
  );
}

/** Validates all of `file` and compares it with the phone. It writes nothing itself. */
export async function planRestore(
  file: PickedDocument,
  stores: Pick<AppStores, 'database' | 'medicalId' | 'preferences'>,
  { stageChunk, stagePhoto, ...options }: PlanOptions = {},
): Promise<RestorePlan> {
  const { database, medicalId, preferences } = stores;
  const index = await StoredItemIndex.load(database);
  const currentSettings = exportedSettingsSchema.parse(preferences.settings);
  const plan: RestorePlan = {
    createdAt: '',
    newItems: {},
    duplicateItemKeys: [],
    repairedChunks: {},
    settings: null,
    hasMedicalId: false,
    medicalDetails: null,
  };
  // `parseBackup` ensures that an attachment belongs to the item before it.
  let item: ItemEntry | null = null;

  for await (const entry of parseBackup(readFileChunks(file, options))) {
    switch (entry.type) {
      case 'header':
        plan.createdAt = entry.createdAt;
        break;
      case 'settings':
        if (!compareStructural(entry.record, currentSettings)) {
          plan.settings = entry.record;
        }
        break;
      case 'medicalId':
        plan.hasMedicalId = true;
        plan.medicalDetails = medicalId.isAbsent ? entry.record : null;
        break;
      case 'points':
        if (item !== null && index.needsChunk(item, entry.chunkIndex)) {
          const key = getChunkKey(entry.parentKey, entry.chunkIndex);
          if (index.hasKey(entry.parentKey)) {
            plan.repairedChunks[key] = entry.chunk;
          } else {
            await stageChunk?.(key, entry.chunk);
          }
        }
        break;
      case 'photo':
        // An unreadable sighting still has its photo.
        if (item?.type === 'sighting' && !index.hasKey(getItemKey(item))) {
          await stagePhoto?.(item.record, entry.base64);
        }
        break;
      case 'end':
        break;
      default:
        item = entry;
        if (index.needsItem(entry)) {
          const record = toRestoredRecord(entry, plan.createdAt, index);
          plan.newItems[getItemKey(entry)] = record;
        } else {
          plan.duplicateItemKeys.push(getItemKey(entry));
        }
    }
  }
  return plan;
}
