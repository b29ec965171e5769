import { z } from 'zod';
import type { CollectionDefinition } from '../CollectionRepository';
import {
  idSchema,
  nameSchema,
  thumbnailPathSchema,
  timestampSchema,
} from './fields';

const routeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The GPX element that it was imported from and is exported as. */
  kind: z.enum(['route', 'track']),
  createdAt: timestampSchema,
  distanceM: z.number().nonnegative(),
  /** Null when no point has an elevation. */
  gainM: z.number().nonnegative().nullable(),
  lossM: z.number().nonnegative().nullable(),
  pointCount: z.int().positive(),
  segmentCount: z.int().positive(),
  chunkCount: z.int().positive(),
  /** SVG path data, so that a list reads no points. */
  thumbnailPath: thumbnailPathSchema,
});

/** An imported line to follow. */
export type Route = z.infer<typeof routeSchema>;

export const ROUTE_COLLECTION: CollectionDefinition<Route> = {
  keyPrefix: 'route:',
  schema: routeSchema,
};

export function getRouteKey(routeId: string): string {
  return ROUTE_COLLECTION.keyPrefix + routeId;
}
