import { z } from 'zod';
import {
  CHECK_IN_STATES,
  MAX_GRACE_MIN,
  type CheckIn,
} from '../../domain/checkIn/checkIn';
import type { RecordDefinition } from '../RecordRepository';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';

export const CHECK_IN_RECORD: RecordDefinition<CheckIn> = {
  key: 'checkIn',
  schema: z.object({
    id: idSchema,
    revision: z.int().nonnegative().default(0),
    startedAt: timestampSchema,
    backBy: timestampSchema,
    graceMin: z.int().min(0).max(MAX_GRACE_MIN),
    note: z.string(),
    state: z.enum(CHECK_IN_STATES),
    lastFix: z
      .object({
        lat: latitudeSchema,
        lon: longitudeSchema,
        accuracyM: z.number().nonnegative(),
        altM: z.number().nullable(),
        t: timestampSchema,
      })
      .nullable(),
    acknowledgedAt: timestampSchema.nullable(),
    resolvedAt: timestampSchema.nullable(),
  }),
};
