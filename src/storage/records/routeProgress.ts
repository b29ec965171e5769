import { z } from 'zod';
import type { RecordDefinition } from '../RecordRepository';
import { idSchema, timestampSchema } from './fields';

const routeProgressSchema = z.object({
  routeId: idSchema,
  /** Distance along the route from its first point. */
  alongM: z.number().nonnegative(),
  updatedAt: timestampSchema,
});

export type RouteProgress = z.infer<typeof routeProgressSchema>;

export const ROUTE_PROGRESS_RECORD: RecordDefinition<RouteProgress> = {
  key: 'routeProgress',
  schema: routeProgressSchema,
};
