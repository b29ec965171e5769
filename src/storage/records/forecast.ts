import { z } from 'zod';
import type { RecordDefinition } from '../RecordRepository';
import { latitudeSchema, longitudeSchema, timestampSchema } from './fields';

const forecastCacheSchema = z.object({
  fetchedAt: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The waypoint or region. Null for the forecast that follows the user. */
  destination: z.object({ id: z.string(), name: z.string() }).nullable(),
  utcOffsetS: z.int(),
  elevationM: z.number().nullable(),
  days: z.array(
    z.object({
      date: z.iso.date(),
      tMaxC: z.number().nullable(),
      tMinC: z.number().nullable(),
      precipPct: z.number().nullable(),
      windKph: z.number().nullable(),
      code: z.int().nullable(),
    }),
  ),
});

export type ForecastCache = z.infer<typeof forecastCacheSchema>;

/** Most recently selected first. */
export const FORECAST_CACHES_RECORD: RecordDefinition<ForecastCache[]> = {
  key: 'forecastCaches',
  schema: z.array(forecastCacheSchema),
};
