import { getChunkKey } from '../../src/storage/records/pointChunk';
import { getTripKey } from '../../src/storage/records/trip';
import type { FakeServices } from '../fakes/createFakeServices';
import { createTrailPoints, RIDGE_TRAIL } from '../sampleData/sampleTrails';
import { seedRecords, seedSettings } from '../sampleData/seedRecords';
import { SAMPLE_TRIP_ID, seedTrip } from '../sampleData/seedTrips';
import type { Scenario } from './Scenario';

const DETAIL = {
  route: 'TripDetail',
  params: { tripId: SAMPLE_TRIP_ID },
} as const;
const OPEN_MENU = { press: 'Trip options' };
const IMPORTED_TRIP_ID = 'imported';

/** A name of the maximum length, and points with neither time nor altitude. */
async function seedImportedTrip(services: FakeServices): Promise<void> {
  const points = createTrailPoints(RIDGE_TRAIL, 0).map((point) => ({
    ...point,
    timeMs: null,
    altM: null,
    accuracyM: null,
  }));
  await seedTrip(
    services,
    { id: IMPORTED_TRIP_ID, name: 'Cumberland Trail, Walnut Mountain sector' },
    points,
  );
}

export const TRIP_SCENARIOS: Scenario[] = [
  { name: 'trips/populated', route: 'Trips' },
  { name: 'trips/empty', route: 'Trips', records: 'empty' },
  { name: 'trips/longName', route: 'Trips', setUp: seedImportedTrip },
  { ...DETAIL, name: 'trips/detail' },
  {
    ...DETAIL,
    name: 'trips/imperial',
    setUp: (services) => seedSettings(services, { units: 'imperial' }),
    steps: [{ scrollToEnd: true }],
  },
  {
    ...DETAIL,
    name: 'trips/noElevation',
    params: { tripId: IMPORTED_TRIP_ID },
    setUp: seedImportedTrip,
  },
  {
    ...DETAIL,
    name: 'trips/damagedChunk',
    setUp: (services) =>
      seedRecords(services, {
        [getChunkKey(getTripKey(SAMPLE_TRIP_ID), 1)]: 'damaged',
      }),
  },
  { ...DETAIL, name: 'trips/notFound', params: { tripId: 'deleted' } },
  { ...DETAIL, name: 'trips/menu', steps: [OPEN_MENU] },
  {
    ...DETAIL,
    name: 'trips/rename',
    isKeyboardOpen: true,
    steps: [OPEN_MENU, { press: 'Rename' }],
  },
  { ...DETAIL, name: 'trips/delete', steps: [OPEN_MENU, { press: 'Delete' }] },
];
