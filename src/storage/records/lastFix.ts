import { z } from 'zod';
import type { LocationFix } from '../../domain/geodesy/LocationFix';
import type { RecordDefinition } from '../RecordRepository';
import { latitudeSchema, longitudeSchema } from './fields';

export const LAST_FIX_RECORD: RecordDefinition<LocationFix> = {
  key: 'lastFix',
  schema: z.object({
    lat: latitudeSchema,
    lon: longitudeSchema,
    accuracyM: z.number().nonnegative(),
    timeMs: z.number(),
    altM: z.number().nullable(),
    altAccuracyM: z.number().nullable(),
    speedMps: z.number().nullable(),
    courseDeg: z.number().nullable(),
  }),
};
