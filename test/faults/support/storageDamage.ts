import { createFix } from '../../../dev/fakes/FakeLocationSource';
import { seedCheckIn } from '../../../dev/sampleData/seedCheckIn';
import { seedRecords } from '../../../dev/sampleData/seedRecords';
import { SAMPLE_ROUTE_ID } from '../../../dev/sampleData/seedRoutes';
import {
  SAMPLE_RECORDING_ID,
  seedRecording,
} from '../../../dev/sampleData/seedTrips';
import { MS_PER_HOUR } from '../../../src/utils/timeConstants';
import { toIsoString } from '../../../src/utils/timeFormat';
import { createPopulatedServices } from '../../support/backup';

/** Rows for `it.each`: each way in which the record under `key` can be unreadable. */
export const RECORD_DAMAGES = [
  [
    'truncated',
    ({ entries }, key) => entries.set(key, entries.get(key).slice(0, -1)),
  ],
  ['of the wrong type', ({ entries }, key) => entries.set(key, '[{"id":0}]')],
  ['in a damaged row', ({ damagedKeys }, key) => damagedKeys.add(key)],
];

/** A phone with every kind of record that docs/storage.md lists. */
export async function createServicesWithEveryRecord() {
  const services = await createPopulatedServices();
  const now = toIsoString(services.clock.getNowMs());
  await seedRecording(services);
  seedCheckIn(services, MS_PER_HOUR);
  seedRecords(services, {
    schemaVersion: 1,
    lastFix: createFix(),
    routeProgress: { routeId: SAMPLE_ROUTE_ID, alongM: 500, updatedAt: now },
    treatmentTimes: [{ kind: 'tourniquet', recordedAt: now }],
    turnAroundNotifyAt: now,
    turnAroundMutedTripId: SAMPLE_RECORDING_ID,
  });
  return services;
}
