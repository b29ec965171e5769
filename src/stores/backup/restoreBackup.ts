import type { PickedDocument } from '../../services/DocumentPicker';
import type { RecordsByKey } from '../../storage/Database';
import type { PointChunk } from '../../storage/records/pointChunk';
import { SETTINGS_RECORD } from '../../storage/records/settings';
import type { Sighting } from '../../storage/records/sighting';
import type { AppStores } from '../AppStores';
import { planRestore, type RestorePlan } from './planRestore';
import type { TaskOptions } from './TaskOptions';

const CHUNKS_PER_TRANSACTION = 16;

export type RestoreDependencies = Pick<
  AppStores,
  'database' | 'medicalId' | 'pointChunks' | 'preferences' | 'sightings'
>;

/** The parts of a backup that the user can decline. */
export interface RestoreSelection {
  includesSettings: boolean;
  includesMedicalId: boolean;
}

/**
 * Adds what the phone lacks from `file`, and resolves with what it added. Points
 * and photos are written first, and one last transaction saves their items, so
 * a kill leaves only orphans, which the next launch removes.
 */
export async function restoreBackup(
  file: PickedDocument,
  stores: RestoreDependencies,
  {
    includesSettings,
    includesMedicalId,
    ...options
  }: RestoreSelection & TaskOptions,
): Promise<RestorePlan> {
  const { database, medicalId, pointChunks, preferences, sightings } = stores;
  const stagedSightingIds: string[] = [];
  let pendingChunks: RecordsByKey = {};

  function stagePhoto(sighting: Sighting, base64: string): Promise<void> {
    stagedSightingIds.push(sighting.id);
    return sightings.restorePhoto(sighting, base64);
  }

  async function stageChunk(key: string, chunk: PointChunk): Promise<void> {
    pendingChunks[key] = chunk;
    if (Object.keys(pendingChunks).length >= CHUNKS_PER_TRANSACTION) {
      await database.saveRecordsOrThrow(pendingChunks);
      pendingChunks = {};
    }
  }

  function commitPlan(plan: RestorePlan): Promise<void> {
    const records = {
      ...pendingChunks,
      ...plan.repairedChunks,
      ...plan.newItems,
    };
    if (plan.settings !== null) {
      records[SETTINGS_RECORD.key] = {
        ...preferences.settings,
        ...plan.settings,
      };
    }
    return plan.medicalDetails === null
      ? database.saveRecordsOrThrow(records)
      : medicalId.restoreDetails(plan.medicalDetails, records);
  }

  const restoredPlan = await pointChunks.runImport(async () => {
    try {
      // The preview's plan is not reused, because the phone's records may have changed since.
      const plan = await planRestore(file, stores, {
        ...options,
        stageChunk,
        stagePhoto,
      });
      const selectedPlan = {
        ...plan,
        settings: includesSettings ? plan.settings : null,
        medicalDetails: includesMedicalId ? plan.medicalDetails : null,
      };
      await commitPlan(selectedPlan);
      return selectedPlan;
    } catch (error) {
      for (const sightingId of stagedSightingIds) {
        await sightings.deletePhoto(sightingId);
      }
      throw error;
    }
  });
  await database.reloadRepositories();
  return restoredPlan;
}
