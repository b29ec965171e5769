import { launchStores } from '../../../test/support/launchStores';
import { createWalkPoints } from '../../../test/support/trips/createWalkPoints';
import { recordWalk } from '../../../test/support/trips/simulateWalk';

async function launchWithTrip(points = createWalkPoints(600)) {
  const { services, stores } = await launchStores();
  const trip = await stores.trips.importTrip('Ridge', points);
  return { services, stores, trip };
}

describe('TripStore', () => {
  it('returns imported points unchanged after a relaunch', async () => {
    const points = createWalkPoints(600, () => ({
      timeMs: null,
      accuracyM: null,
    }));
    const { services, trip } = await launchWithTrip(points);

    const { stores } = await launchStores(services);

    expect(await stores.trips.loadPoints(trip.id)).toEqual(points);
  });

  it('dates an imported trip by its points', async () => {
    const { trip } = await launchWithTrip();

    expect(trip).toMatchObject({
      startedAt: '2027-10-16T20:42:00.000Z',
      endedAt: '2027-10-16T20:51:59.000Z',
    });
  });

  it('stores nothing of an import with an invalid point', async () => {
    const { stores } = await launchStores();
    const points = createWalkPoints(600, (index) =>
      index === 599 ? { lat: 91 } : {},
    );

    await expect(stores.trips.importTrip('Ridge', points)).rejects.toThrow(
      'lat',
    );

    expect(
      (await stores.database.listKeys('')).filter((key) =>
        key.includes('trip:'),
      ),
    ).toEqual([]);
  });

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
