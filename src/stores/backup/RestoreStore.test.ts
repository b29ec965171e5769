import { createSampleBackup } from '../../../dev/sampleData/createSampleBackup';
import { createSampleGpx } from '../../../dev/sampleData/createSampleGpx';
import {
  SAMPLE_MEDICAL_ID,
  seedMedicalId,
} from '../../../dev/sampleData/seedMedicalId';
import { SAMPLE_TRIP_ID } from '../../../dev/sampleData/seedTrips';
import {
  createPopulatedServices,
  exportText,
  launchPopulatedStores,
  previewBackupText,
  readPersistedState,
  readStoredRecords,
  restoreText,
} from '../../../test/support/backup';
import { importGpx } from '../../../test/support/gpx/importGpx';
import {
  createTestServices,
  launchStores,
} from '../../../test/support/launchStores';
import {
  recordWalk,
  simulateWalk,
} from '../../../test/support/trips/simulateWalk';

let backupText;

beforeAll(async () => {
  backupText = await createSampleBackup();
});

async function launchWithImportedGpx() {
  const { services, stores } = await launchStores();
  await importGpx(stores, await createSampleGpx(), 'weekend.gpx');
  return { services, stores };
}

describe('on an empty phone', () => {
  it.each(['trip', 'route', 'points', 'waypoint', 'anchor', 'sighting'])(
    'restores every %s record unchanged',
    async (keyPrefix) => {
      const keyPattern = new RegExp(`^${keyPrefix}:`);
      const source = await launchPopulatedStores();
      const expectedRecords = readStoredRecords(source.services, keyPattern);
      const { services, stores } = await launchStores();

      await restoreText(stores, await exportText(source.stores));

      expect(expectedRecords).not.toEqual({});
      expect(readStoredRecords(services, keyPattern)).toEqual(expectedRecords);
    },
  );

  it('restores the photos', async () => {
    const source = await launchPopulatedStores();
    const { services, stores } = await launchStores();

    await restoreText(stores, await exportText(source.stores));

    expect(services.photoFiles.urisByFileName).toEqual(
      source.services.photoFiles.urisByFileName,
    );
  });

  it('marks the tiles of each region as missing', async () => {
    const { stores } = await launchStores();
    await stores.regions.loadRegions();

    await restoreText(stores, backupText);

    const missingRegion = {
      state: 'failed',
      failureReason: 'missing',
      sizeBytes: 0,
    };
    expect(stores.regions.sortedRegions).toMatchObject([
      missingRegion,
      missingRegion,
    ]);
  });

  it('restores the Medical ID with showOnLock off, across a relaunch', async () => {
    const { services, stores } = await launchStores();

    await restoreText(stores, backupText);

    const relaunch = await launchStores(services);
    expect(relaunch.stores.medicalId.record).toEqual({
      ...SAMPLE_MEDICAL_ID,
      showOnLock: false,
    });
  });

  it('omits a declined Medical ID', async () => {
    const { services, stores } = await launchStores();
    stores.restore.updateSelection({ includesMedicalId: false });

    await restoreText(stores, backupText);

    expect(services.keychain.items.size).toBe(0);
  });

  it.each([
    [true, 'imperial'],
    [false, 'metric'],
  ])(
    'with includesSettings %s has %s units',
    async (includesSettings, expectedUnits) => {
      const { stores } = await launchStores();
      stores.restore.updateSelection({ includesSettings });

      await restoreText(stores, backupText);

      expect(stores.preferences.settings.units).toBe(expectedUnits);
    },
  );

  it("does not grant Pro from a subscriber's backup", async () => {
    const source = await launchPopulatedStores();
    const { stores } = await launchStores(createTestServices({ isPro: false }));

    await restoreText(stores, await exportText(source.stores));

    expect(stores.entitlement.hasPro).toBe(false);
  });

  it('writes nothing for a preview', async () => {
    const { services, stores } = await launchStores();
    const stateBefore = readPersistedState(services);

    await previewBackupText(stores, backupText);

    expect(readPersistedState(services)).toEqual(stateBefore);
  });
});

describe('on a phone with records', () => {
  it('changes nothing with its own backup', async () => {
    const { services, stores } = await launchPopulatedStores();
    const text = await exportText(stores, { includesMedicalId: true });
    const stateBefore = readPersistedState(services);

    await restoreText(stores, text);

    expect(readPersistedState(services)).toEqual(stateBefore);
  });

  it('skips the routes and waypoints that both phones imported from one GPX file', async () => {
    const source = await launchWithImportedGpx();
    const { stores } = await launchWithImportedGpx();

    await previewBackupText(stores, await exportText(source.stores));

    expect(stores.restore.state.plan.duplicateItemKeys).toHaveLength(5);
  });

  it('keeps a name that changed after the export', async () => {
    const { stores } = await launchPopulatedStores();
    await stores.trips.repository.load();
    await stores.trips.renameTrip(
      stores.trips.findTrip(SAMPLE_TRIP_ID),
      'Renamed',
    );

    await restoreText(stores, backupText);

    expect(stores.trips.findTrip(SAMPLE_TRIP_ID).name).toBe('Renamed');
  });

  it("keeps the phone's Medical ID", async () => {
    const services = createTestServices();
    await seedMedicalId(services, { allergies: 'Latex' });
    const { stores } = await launchStores(services);

    await restoreText(stores, backupText);

    expect(stores.medicalId.record.allergies).toBe('Latex');
  });

  it('keeps a Medical ID that the keychain cannot read now', async () => {
    const services = createTestServices();
    await seedMedicalId(services, { allergies: 'Latex' });
    services.keychain.readError = new Error('The keychain is locked');
    const { stores } = await launchStores(services);

    await restoreText(stores, backupText);

    expect([...services.keychain.items.values()]).toEqual([
      expect.stringContaining('Latex'),
    ]);
  });

  it('keeps the active anchor as the only active one', async () => {
    const { stores } = await launchStores();
    await stores.anchors.addAnchor({
      name: 'Tent',
      lat: 1,
      lon: 2,
      elevationM: null,
      icon: 'pin',
    });

    await restoreText(stores, backupText);

    const activeAnchors = stores.anchors.sortedAnchors.filter(
      ({ active }) => active,
    );
    expect(activeAnchors).toMatchObject([{ name: 'Tent' }]);
  });

  it.each([`trip:${SAMPLE_TRIP_ID}`, `points:trip:${SAMPLE_TRIP_ID}:0`])(
    'repairs the unreadable record %s',
    async (key) => {
      const services = await createPopulatedServices();
      const expectedRecord = JSON.parse(services.storage.entries.get(key));
      services.storage.entries.set(key, '{');
      const { stores } = await launchStores(services);
      await Promise.allSettled([stores.trips.loadPoints(SAMPLE_TRIP_ID)]);

      await restoreText(stores, backupText);

      expect(JSON.parse(services.storage.entries.get(key))).toEqual(
        expectedRecord,
      );
    },
  );
});

describe('with a backup made during a recording', () => {
  it('saves the partial trip', async () => {
    const source = await recordWalk(60);
    const { stores } = await launchStores();
    await stores.trips.repository.load();

    await restoreText(stores, await exportText(source.stores));

    expect(stores.trips.savedTrips).toMatchObject([
      { state: 'saved', endedAt: expect.any(String) },
    ]);
  });

  it('leaves that recording running on the same phone', async () => {
    const { stores } = await recordWalk(60);

    await restoreText(stores, await exportText(stores));

    expect(stores.recording.isRecording).toBe(true);
  });

  it('completes the partial trip from a later backup', async () => {
    const source = await recordWalk(60);
    const { tripId } = source.stores.recording;
    const { stores } = await launchStores();
    await restoreText(stores, await exportText(source.stores));
    await simulateWalk(source.services, 240);
    await source.stores.recording.stopTrip();

    await restoreText(stores, await exportText(source.stores));

    expect(await stores.trips.loadPoints(tripId)).toEqual(
      await source.stores.trips.loadPoints(tripId),
    );
  });
});
