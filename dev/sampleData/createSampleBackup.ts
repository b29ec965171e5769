import { AppStores } from '../../src/stores/AppStores';
import { exportBackupFile } from '../../src/stores/backup/exportBackupFile';
import { getElement } from '../../src/utils/arrays';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedPopulatedUser } from './seedPopulatedUser';
import { seedSettings } from './seedRecords';

export const SAMPLE_BACKUP_NAME = 'Backbearing backup 2027-10-16.jsonl';

/** The populated user's export from another phone, with the Medical ID and imperial units. */
export async function createSampleBackup(): Promise<string> {
  const services = createFakeServices();
  await seedPopulatedUser(services);
  seedSettings(services, { units: 'imperial' });
  const stores = new AppStores(services);
  await stores.preferences.load();
  await stores.medicalId.readRecord();
  await exportBackupFile(stores, { includesMedicalId: true });
  return getElement(services.sharing.sharedFiles, 0).text;
}
