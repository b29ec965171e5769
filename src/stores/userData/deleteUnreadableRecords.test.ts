import { SAMPLE_TRIP_ID } from '../../../dev/sampleData/seedTrips';
import { createPopulatedServices } from '../../../test/support/backup';
import { launchStores } from '../../../test/support/launchStores';
import { MEDICAL_ID_MARKER_KEY } from '../../storage/records/medicalId';
import { deleteUnreadableRecords } from './deleteUnreadableRecords';

it('deletes only the unreadable record', async () => {
  const services = await createPopulatedServices();
  services.storage.entries.set('waypoint:camp', '{');
  const { stores } = await launchStores(services);
  await stores.waypoints.repository.load();
  const keysBefore = [...services.storage.entries.keys()];

  await deleteUnreadableRecords(stores);

  expect(
    keysBefore.filter((key) => !services.storage.entries.has(key)),
  ).toEqual(['waypoint:camp']);
});

it.each(['waypoint:camp', `points:trip:${SAMPLE_TRIP_ID}:0`])(
  'keeps %s after a transient read failure',
  async (key) => {
    const services = await createPopulatedServices();
    services.storage.damagedKeys.add(key);
    const { stores } = await launchStores(services);
    await stores.waypoints.repository.load();
    await stores.trips.loadPoints(SAMPLE_TRIP_ID);
    services.storage.damagedKeys.clear();

    await deleteUnreadableRecords(stores);

    expect(services.storage.entries.has(key)).toBe(true);
  },
);

it('keeps the Medical ID when its marker is unreadable', async () => {
  const services = await createPopulatedServices();
  services.storage.entries.set(MEDICAL_ID_MARKER_KEY, '{');
  const { stores } = await launchStores(services);

  await deleteUnreadableRecords(stores);

  const relaunch = await launchStores(services);
  expect(relaunch.stores.medicalId.record).not.toBeNull();
});
