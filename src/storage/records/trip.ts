import { z } from 'zod';
import type { CollectionDefinition } from '../CollectionRepository';
import type { RecordDefinition } from '../RecordRepository';
import {
  idSchema,
  nameSchema,
  thumbnailPathSchema,
  timestampSchema,
} from './fields';

const tripSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  state: z.enum(['recording', 'paused', 'saved']),
  distanceM: z.number().nonnegative(),
  gainM: z.number().nonnegative(),
  lossM: z.number().nonnegative(),
  pointCount: z.int().nonnegative(),
  /** Time spent recording: without pauses, and without the time after a kill. */
  durationMs: z.number().nonnegative(),
  movingTimeMs: z.number().nonnegative(),
  segmentCount: z.int().nonnegative(),
  chunkCount: z.int().nonnegative(),
  /** SVG path data, so that a list reads no points. Empty until the trip is saved. */
  thumbnailPath: thumbnailPathSchema,
});

export type Trip = z.infer<typeof tripSchema>;

export const TRIP_COLLECTION: CollectionDefinition<Trip> = {
  keyPrefix: 'trip:',
  schema: tripSchema,
};

/** Stop writes null instead of removing the key, because only writes share a transaction. */
export const ACTIVE_TRIP_ID_RECORD: RecordDefinition<string | null> = {
  key: 'activeTripId',
  schema: idSchema.nullable(),
};

export function getTripKey(tripId: string): string {
  return TRIP_COLLECTION.keyPrefix + tripId;
}
