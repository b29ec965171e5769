import { z } from 'zod';
import type { CollectionDefinition } from '../CollectionRepository';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './fields';

const anchorSchema = z.object({
  id: idSchema,
  name: nameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  active: z.boolean(),
  elevationM: z.number().nullable(),
  /** A waypoint icon's id. */
  icon: z.string(),
  createdAt: timestampSchema,
});

export type Anchor = z.infer<typeof anchorSchema>;

export const ANCHOR_COLLECTION: CollectionDefinition<Anchor> = {
  keyPrefix: 'anchor:',
  schema: anchorSchema,
};
