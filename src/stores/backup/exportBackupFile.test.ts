import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import { SAMPLE_MEDICAL_ID } from '../../../dev/sampleData/seedMedicalId';
import { SAMPLE_TRIP_ID } from '../../../dev/sampleData/seedTrips';
import {
  createPopulatedServices,
  exportText,
  launchPopulatedStores,
  restoreText,
} from '../../../test/support/backup';
import { launchStores } from '../../../test/support/launchStores';
import { MS_PER_HOUR } from '../../utils/timeConstants';
import { exportBackupFile } from './exportBackupFile';

it('omits the Medical ID by default', async () => {
  const { stores } = await launchPopulatedStores();

  const text = await exportText(stores);

  expect(text).not.toContain(SAMPLE_MEDICAL_ID.allergies);
});

it('includes the Medical ID on request', async () => {
  const { stores } = await launchPopulatedStores();

  const text = await exportText(stores, { includesMedicalId: true });

  expect(text).toContain(SAMPLE_MEDICAL_ID.allergies);
});

it.each(['isPro', 'backBy', 'hPa', 'batterySaverOn'])(
  'omits the field %s',
  async (fieldName) => {
    const services = await createPopulatedServices();
    seedCheckIn(services, MS_PER_HOUR);
    const { stores } = await launchStores(services);

    const text = await exportText(stores);

    expect(text).not.toContain(`"${fieldName}"`);
  },
);

it.each([
  `trip:${SAMPLE_TRIP_ID}`,
  `points:trip:${SAMPLE_TRIP_ID}:0`,
  'waypoint:camp',
  'settings',
])('writes a restorable file when %s is unreadable', async (key) => {
  const services = await createPopulatedServices();
  services.storage.entries.set(key, '{');
  const text = await exportText((await launchStores(services)).stores);
  const { stores } = await launchStores();

  const didRestore = await restoreText(stores, text);

  expect(didRestore).toBe(true);
});

it('keeps a sighting whose photo is missing', async () => {
  const source = await launchPopulatedStores();
  source.services.photoFiles.urisByFileName.clear();
  const { stores } = await launchStores();

  await restoreText(stores, await exportText(source.stores));

  await stores.sightings.repository.load();
  expect(stores.sightings.savedSightings).toHaveLength(5);
});

it('shares no file after an abort', async () => {
  const { services, stores } = await launchPopulatedStores();
  const controller = new AbortController();

  const result = exportBackupFile(stores, {
    includesMedicalId: false,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
  expect(services.sharing.sharedFiles).toEqual([]);
});
