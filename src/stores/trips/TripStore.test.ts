import { seedTrip } from '../../../dev/sampleData/seedTrips';
import { launchStores } from '../../../test/support/launchStores';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { recordWalk } from '../../../test/support/trips/simulateWalk';

async function launchWithTrip() {
  const { services, stores } = await launchStores();
  const trip = await seedTrip(
    services,
    { id: 'ridge', name: 'Ridge' },
    createWalkPoints(600),
  );
  return { services, stores, trip };
}

describe('TripStore', () => {
  it('loads the points of the recording up to its last fix', async () => {
    const { stores, tripId } = await recordWalk(101);

    const points = await stores.trips.loadPoints(tripId);

    expect(points.at(-1).timeMs).toBe(stores.location.lastFix.timeMs);
  });

  it('does not list the recording', async () => {
    const { stores } = await recordWalk(30);

    await stores.trips.repository.load();

    expect(stores.trips.savedTrips).toEqual([]);
  });

  it('rejects an unknown tripId', async () => {
    const { stores } = await launchStores();

    await expect(stores.trips.loadPoints('unknown')).rejects.toThrow(
      'received unknown',
    );
  });

  it('deletes the record before its chunks', async () => {
    const { services, stores, trip } = await launchWithTrip();
    const removeMany = jest.spyOn(services.storage, 'removeMany');

    await stores.trips.deleteTrip(trip);

    expect(removeMany.mock.calls.flat()).toEqual([
      [`trip:${trip.id}`],
      [0, 1, 2].map((index) => `points:trip:${trip.id}:${index}`),
    ]);
  });

  it('exports every point under the name of the trip', async () => {
    const { services, stores, trip } = await launchWithTrip();

    await stores.trips.exportTrip(trip.id);

    const [file] = services.sharing.sharedFiles;
    expect(file).toMatchObject({
      baseName: 'Ridge',
      extension: 'gpx',
      mimeType: 'application/gpx+xml',
    });
    expect(file.text.match(/<trkpt /g)).toHaveLength(600);
  });
});
