import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import { SAMPLE_ROUTE_ID } from '../../dev/sampleData/seedRoutes';
import {
  SAMPLE_RECORDING_ID,
  SAMPLE_TRIP_ID,
} from '../../dev/sampleData/seedTrips';
import { MAINTENANCE_DELAY_MS } from '../../src/stores/AppStores';
import { deleteUnreadableRecords } from '../../src/stores/userData/deleteUnreadableRecords';
import { exportText } from '../support/backup';
import { launchStores } from '../support/launchStores';
import {
  createServicesWithEveryRecord,
  RECORD_DAMAGES,
} from './support/storageDamage';

const KEYS = [
  'activeTripId',
  'anchor:camp',
  'baroCalibration',
  'checkIn',
  'entitlement',
  'forecastCaches',
  'hasSavedMedicalId',
  'lastFix',
  'mapRegion:cross-mountain',
  `points:route:${SAMPLE_ROUTE_ID}:0`,
  `points:trip:${SAMPLE_RECORDING_ID}:0`,
  'pressureHistory',
  `route:${SAMPLE_ROUTE_ID}`,
  'routeProgress',
  'schemaVersion',
  'settings',
  'sighting:foxglove',
  'treatmentTimes',
  `trip:${SAMPLE_RECORDING_ID}`,
  `trip:${SAMPLE_TRIP_ID}`,
  'turnAroundMutedTripId',
  'turnAroundNotifyAt',
  'waypoint:camp',
];

let intactServices;

beforeAll(async () => {
  intactServices = await createServicesWithEveryRecord();
});

function listPersistentMaps({ storage, keychain, photoFiles, tiles }) {
  return [
    storage.entries,
    keychain.items,
    photoFiles.urisByFileName,
    tiles.packs,
  ];
}

/** Omits `turnAroundNotifyAt`, which is removed whenever no trip is in progress. */
function listPersistentKeys(services) {
  return listPersistentMaps(services)
    .flatMap((map) => [...map.keys()])
    .filter((key) => key !== 'turnAroundNotifyAt');
}

/** The export at the end reads every item and every chunk. */
async function launchWithDamage(damageStorage) {
  const services = createFakeServices();
  const intactMaps = listPersistentMaps(intactServices);
  listPersistentMaps(services).forEach((map, index) =>
    intactMaps[index].forEach((value, key) => map.set(key, value)),
  );
  damageStorage(services.storage);
  const { stores } = await launchStores(services);
  await services.clock.advanceBy(MAINTENANCE_DELAY_MS);
  await exportText(stores);
  return { services, stores };
}

describe.each(RECORD_DAMAGES)('a record that is %s', (_name, damageRecord) => {
  it.each(KEYS)('is reported, and nothing is deleted: %s', async (key) => {
    const { services, stores } = await launchWithDamage((storage) =>
      damageRecord(storage, key),
    );

    expect([...stores.database.unreadableKeys]).toEqual([key]);
    expect(listPersistentKeys(services)).toEqual(
      listPersistentKeys(intactServices),
    );
  });
});

describe('once a storage that failed every read has recovered', () => {
  async function launchWithRecoveredStorage() {
    const context = await launchWithDamage(({ damagedKeys }) =>
      KEYS.forEach((key) => damagedKeys.add(key)),
    );
    context.services.storage.damagedKeys.clear();
    return context;
  }

  it.each([
    ['the recording', ({ recording }) => recording.isRecording],
    ['the check-in', ({ checkIn }) => checkIn.state === 'active'],
    ['Pro', ({ entitlement }) => entitlement.hasPro],
  ])('a return to the foreground restores %s', async (_name, isRestored) => {
    const { services, stores } = await launchWithRecoveredStorage();

    services.lifecycle.setForeground(true);
    await flushMicrotasks();

    expect(isRestored(stores)).toBe(true);
  });

  it('deleteUnreadableRecords deletes nothing', async () => {
    const { services, stores } = await launchWithRecoveredStorage();

    await deleteUnreadableRecords(stores);

    expect(listPersistentKeys(services)).toEqual(
      listPersistentKeys(intactServices),
    );
  });
});
