import { createLongTrack } from '../../../dev/sampleData/createLongTrack';
import { seedTrip } from '../../../dev/sampleData/seedTrips';
import {
  createPopulatedServices,
  exportText,
  previewBackupText,
  readPersistedState,
} from '../../../test/support/backup';
import { launchStores } from '../../../test/support/launchStores';
import { WRITE_RETRY_DELAY_MS } from '../../storage/WriteQueue';

let backupText;

beforeAll(async () => {
  const services = await createPopulatedServices();
  await seedTrip(
    services,
    { id: 'long', name: 'Long' },
    createLongTrack(10_000),
  );
  const { stores } = await launchStores(services);
  backupText = await exportText(stores, { includesMedicalId: true });
});

async function launchWithPreview() {
  const { services, stores } = await launchStores();
  await previewBackupText(stores, backupText);
  return { services, stores, stateBefore: readPersistedState(services) };
}

/** Replaces the transaction that writes `key` with `handleWrite`. */
function interceptWrite({ storage }, key, handleWrite) {
  const setMany = storage.setMany.bind(storage);
  return jest
    .spyOn(storage, 'setMany')
    .mockImplementation((entries) =>
      key in entries ? handleWrite() : setMany(entries),
    );
}

describe.each([
  ['a transaction of points', 'points:trip:long:20'],
  ['the last transaction', 'trip:long'],
])('during %s', (_name, key) => {
  it('changes nothing when the write fails', async () => {
    const { services, stores, stateBefore } = await launchWithPreview();
    interceptWrite(services, key, () =>
      Promise.reject(new Error('disk is full')),
    );

    await stores.restore.savePreview();

    expect(readPersistedState(services)).toEqual(stateBefore);
  });

  it('succeeds on a retry after the write failed', async () => {
    const { services, stores } = await launchWithPreview();
    const setMany = interceptWrite(services, key, () =>
      Promise.reject(new Error('disk is full')),
    );
    await stores.restore.savePreview();
    setMany.mockRestore();

    await stores.restore.savePreview();

    expect(await stores.trips.loadPoints('long')).toHaveLength(10_000);
  });

  it('changes nothing when the app is killed', async () => {
    const { services, stores, stateBefore } = await launchWithPreview();
    await new Promise((resolveAtWrite) => {
      interceptWrite(services, key, () => {
        resolveAtWrite();
        return new Promise(() => undefined);
      });
      void stores.restore.savePreview();
    });

    const relaunch = await launchStores(services);
    await relaunch.stores.pointChunks.runMaintenance();
    await relaunch.stores.sightings.runMaintenance();

    expect(readPersistedState(services)).toEqual(stateBefore);
  });
});

it('changes nothing when a photo cannot be written', async () => {
  const { services, stores, stateBefore } = await launchWithPreview();
  jest
    .spyOn(services.photoFiles, 'writeBase64')
    .mockRejectedValue(new Error('ENOSPC'));

  await stores.restore.savePreview();

  expect(readPersistedState(services)).toEqual(stateBefore);
});

it('changes nothing when the keychain rejects the Medical ID', async () => {
  const { services, stores, stateBefore } = await launchWithPreview();
  services.keychain.writeError = new Error('The keychain is locked');

  await stores.restore.savePreview();

  expect(readPersistedState(services)).toEqual(stateBefore);
});

it('is not undone by an earlier removal that is being retried', async () => {
  const { services, stores } = await launchWithPreview();
  jest
    .spyOn(services.storage, 'removeMany')
    .mockRejectedValueOnce(new Error('database is locked'));
  await stores.database.removeRecords(['trip:long']);

  await stores.restore.savePreview();
  await services.clock.advanceBy(WRITE_RETRY_DELAY_MS);

  expect(services.storage.entries.has('trip:long')).toBe(true);
});
