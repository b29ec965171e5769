import { z } from 'zod';
import type { CollectionDefinition } from '../CollectionRepository';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './fields';

const waypointSchema = z.object({
  id: idSchema,
  name: nameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  elevationM: z.number().nullable(),
  icon: z.string(),
  createdAt: timestampSchema,
  /** Set only by a GPX import. */
  description: z.string().optional(),
});

export type Waypoint = z.infer<typeof waypointSchema>;

export const WAYPOINT_COLLECTION: CollectionDefinition<Waypoint> = {
  keyPrefix: 'waypoint:',
  schema: waypointSchema,
};
