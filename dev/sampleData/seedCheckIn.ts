import {
  createCheckIn,
  toCheckInFix,
  type CheckIn,
} from '../../src/domain/checkIn/checkIn';
import { CHECK_IN_RECORD } from '../../src/storage/records/checkIn';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import { createFix } from '../fakes/FakeLocationSource';
import { seedRecords } from './seedRecords';

export const SAMPLE_NOTE =
  'Ridge loop from the north trailhead, two adults, blue pickup.';

/** Stores a check-in with 30 minutes of grace. A negative `timeLeftMs` is past back-by. */
export function seedCheckIn(
  services: FakeServices,
  timeLeftMs: number,
  overrides: Partial<CheckIn> = {},
): void {
  const nowMs = services.clock.getNowMs();
  const plan = {
    backByMs: nowMs + timeLeftMs,
    graceMin: 30,
    note: SAMPLE_NOTE,
  };
  const checkIn: CheckIn = {
    ...createCheckIn('sample', plan, nowMs - 5 * MS_PER_HOUR),
    lastFix: toCheckInFix(createFix({ timeMs: nowMs - 4 * MS_PER_MINUTE })),
    ...overrides,
  };
  seedRecords(services, { [CHECK_IN_RECORD.key]: checkIn });
}
