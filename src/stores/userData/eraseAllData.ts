import { when } from 'mobx';
import { ENTITLEMENT_RECORD } from '../../storage/records/entitlement';
import { MAP_REGION_COLLECTION } from '../../storage/records/mapRegion';
import { SETTINGS_RECORD } from '../../storage/records/settings';
import { logError } from '../../utils/logError';
import type { AppStores } from '../AppStores';

/** Pro could not be verified again offline. The settings are reset instead. */
const KEPT_KEYS = [ENTITLEMENT_RECORD.key, SETTINGS_RECORD.key];

/** Ends or awaits the work that would write records again after the erase. */
async function stopWriters(stores: AppStores): Promise<void> {
  const { checkIn, forecast, gpxImport, guidance, recording, restore } = stores;
  guidance.stopActiveSession();
  await recording.stopTrip();
  await checkIn.resolveCheckIn();
  await when(
    () =>
      restore.state.phase !== 'saving' &&
      gpxImport.state.phase !== 'saving' &&
      forecast.pendingTarget === null,
  );
  restore.resetRestore();
  gpxImport.resetImport();
}

function eraseMedicalId({ medicalId }: AppStores): Promise<void> {
  return medicalId.deleteRecord();
}

/** Leaves the regions to `eraseMaps`, because tiles without a record could not be found again. */
async function eraseRecords(stores: AppStores): Promise<void> {
  const { database, location, preferences } = stores;
  const regionKeys = await database.listKeys(MAP_REGION_COLLECTION.keyPrefix);
  await location.clearLastFix();
  const didErase = await database.eraseAllRecords([
    ...KEPT_KEYS,
    ...regionKeys,
  ]);
  await preferences.resetSettings();
  if (!didErase) {
    throw new Error('Removing the storage keys failed');
  }
}

function erasePhotos({ identifier, sightings }: AppStores): Promise<void> {
  identifier.discardPhoto();
  return sightings.eraseAllPhotos();
}

async function eraseTemporaryFiles({ services }: AppStores): Promise<void> {
  await services.sharing.deleteSharedFiles();
  await services.documentPicker.deleteCopies();
}

async function eraseNotifications({ services }: AppStores): Promise<void> {
  const { notifications } = services;
  await notifications.cancel([
    ...(await notifications.getScheduledIds()),
    ...(await notifications.getDisplayedIds()),
  ]);
}

async function eraseMaps(stores: AppStores): Promise<void> {
  const { database, regions, services } = stores;
  const { keyPrefix } = MAP_REGION_COLLECTION;
  await regions.deleteAllRegions();
  for (const unreadableKey of await database.listKeys(keyPrefix)) {
    await regions.deleteRegion(unreadableKey.slice(keyPrefix.length));
  }
  await services.tiles.clearCache();
}

/** The widgets observe the stores, so they need no step. */
const ERASE_STEPS = [
  stopWriters,
  eraseMedicalId,
  eraseRecords,
  erasePhotos,
  eraseTemporaryFiles,
  eraseNotifications,
  eraseMaps,
];

/** Erases every copy of the user's data. A step that fails does not stop the others, and makes the result false. */
export async function eraseAllData(stores: AppStores): Promise<boolean> {
  let didEraseAll = true;
  for (const runStep of ERASE_STEPS) {
    try {
      await runStep(stores);
    } catch (error) {
      logError(runStep.name, error);
      didEraseAll = false;
    }
  }
  return didEraseAll;
}
