import type { PathPoint } from '../../src/domain/track/PathPoint';
import {
  ACTIVE_TRIP_ID_RECORD,
  getTripKey,
  type Trip,
} from '../../src/storage/records/trip';
import { MS_PER_DAY } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { createSavedTrip } from './createSavedTrip';
import {
  APPROACH_TRAIL,
  CREEK_TRAIL,
  createTrailPoints,
  LOOP_TRAIL,
  RIDGE_TRAIL,
  TRAVERSE_TRAIL,
} from './sampleTrails';
import { seedPointChunks, seedRecords } from './seedRecords';

/** The newest of the sample trips. */
export const SAMPLE_TRIP_ID = 'cross-mountain';
export const SAMPLE_RECORDING_ID = 'sample-recording';

const SAMPLE_TRIPS = [
  {
    id: SAMPLE_TRIP_ID,
    name: 'Cross Mountain',
    trail: TRAVERSE_TRAIL,
    ageDays: 1.13,
  },
  {
    id: 'hemlock-loop',
    name: 'Hemlock Knob loop',
    trail: LOOP_TRAIL,
    ageDays: 6.04,
  },
  {
    id: 'laurel-creek',
    name: 'Laurel Creek falls',
    trail: CREEK_TRAIL,
    ageDays: 14.25,
  },
  {
    id: 'walnut-ridge',
    name: 'Walnut Ridge',
    trail: RIDGE_TRAIL,
    ageDays: 28.16,
  },
];

/** Seeds a saved trip whose totals follow from `points`, unless `fields` overrides them. */
export async function seedTrip(
  services: FakeServices,
  fields: Pick<Trip, 'id' | 'name'> & Partial<Trip>,
  points: readonly PathPoint[],
): Promise<Trip> {
  const tripKey = getTripKey(fields.id);
  const chunkCount = seedPointChunks(services, tripKey, points);
  const savedTrip = await createSavedTrip(
    { ...fields, chunkCount },
    points,
    services.clock.getNowMs(),
  );
  const trip = { ...savedTrip, ...fields };
  seedRecords(services, { [tripKey]: trip });
  return trip;
}

export async function seedSampleTrips(services: FakeServices): Promise<void> {
  for (const { trail, ageDays, ...fields } of SAMPLE_TRIPS) {
    const endMs = services.clock.getNowMs() - Math.round(ageDays * MS_PER_DAY);
    await seedTrip(services, fields, createTrailPoints(trail, endMs));
  }
}

/** Seeds a trip in progress. By default it has just reached `DEFAULT_POSITION`. */
export function seedRecording(
  services: FakeServices,
  state: 'recording' | 'paused' = 'recording',
  points: readonly PathPoint[] = createTrailPoints(
    APPROACH_TRAIL,
    services.clock.getNowMs(),
  ),
): Promise<Trip> {
  seedRecords(services, { [ACTIVE_TRIP_ID_RECORD.key]: SAMPLE_RECORDING_ID });
  return seedTrip(
    services,
    {
      id: SAMPLE_RECORDING_ID,
      name: 'Saturday afternoon',
      state,
      endedAt: null,
      thumbnailPath: '',
    },
    points,
  );
}
