import { z } from 'zod';
import type { CollectionDefinition } from '../CollectionRepository';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './fields';

const zoomSchema = z.int().min(0).max(22);

const mapRegionSchema = z.object({
  id: idSchema,
  name: nameSchema,
  bounds: z.object({
    minLat: latitudeSchema,
    minLon: longitudeSchema,
    maxLat: latitudeSchema,
    maxLon: longitudeSchema,
  }),
  minZoom: zoomSchema,
  maxZoom: zoomSchema,
  /** The bytes downloaded so far. */
  sizeBytes: z.int().nonnegative(),
  state: z.enum(['queued', 'downloading', 'ready', 'failed']),
  progress: z.number().min(0).max(1),
  createdAt: timestampSchema,
  /** Null unless `state` is `failed`. */
  failureReason: z
    .enum(['network', 'refused', 'packLimit', 'storage', 'missing'])
    .nullable(),
});

export type MapRegion = z.infer<typeof mapRegionSchema>;
export type RegionFailureReason = NonNullable<MapRegion['failureReason']>;

export const MAP_REGION_COLLECTION: CollectionDefinition<MapRegion> = {
  keyPrefix: 'mapRegion:',
  schema: mapRegionSchema,
};
