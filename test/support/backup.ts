import { SAMPLE_BACKUP_NAME } from '../../dev/sampleData/createSampleBackup';
import { seedPopulatedUser } from '../../dev/sampleData/seedPopulatedUser';
import { exportBackupFile } from '../../src/stores/backup/exportBackupFile';
import { createTestServices, launchStores } from './launchStores';

export async function createPopulatedServices(options = undefined) {
  const services = createTestServices(options);
  await seedPopulatedUser(services);
  return services;
}

export async function launchPopulatedStores() {
  return launchStores(await createPopulatedServices());
}

export async function exportText(stores, { includesMedicalId = false } = {}) {
  await exportBackupFile(stores, { includesMedicalId });
  return stores.services.sharing.sharedFiles.at(-1).text;
}

export async function previewBackupText(stores, text) {
  stores.services.documentPicker.setNextDocument(SAMPLE_BACKUP_NAME, text);
  await stores.restore.chooseFile();
}

export async function restoreText(stores, text) {
  await previewBackupText(stores, text);
  return stores.restore.savePreview();
}

/** The parsed records whose storage keys match `keyPattern`. */
export function readStoredRecords({ storage }, keyPattern = /./) {
  return Object.fromEntries(
    [...storage.entries]
      .filter(([key]) => keyPattern.test(key))
      .map(([key, json]) => [key, JSON.parse(json)]),
  );
}

/** Everything that a restore can write to. */
export function readPersistedState(services) {
  return {
    records: Object.fromEntries(services.storage.entries),
    photos: Object.fromEntries(services.photoFiles.urisByFileName),
    keychainItems: Object.fromEntries(services.keychain.items),
  };
}
