import { z } from 'zod';
import type { CollectionDefinition } from '../CollectionRepository';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';

const confidenceSchema = z.number().min(0).max(1);

export function getPhotoFileName(sightingId: string): string {
  return `${sightingId}.jpg`;
}

const sightingSchema = z
  .object({
    id: idSchema,
    /** Relative to the photo directory, whose path changes with an iOS update. */
    photoUri: z.string(),
    label: z.string(),
    confidence: confidenceSchema,
    /** True when the result had a hazard warning. False means unknown. */
    toxic: z.boolean(),
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    accuracyM: z.number().nonnegative().nullable(),
    t: timestampSchema,
    candidates: z.array(
      z.object({
        commonName: z.string(),
        scientificName: z.string().nullable(),
        confidence: confidenceSchema,
      }),
    ),
    hazardTaxa: z.array(z.string()),
    isUncertain: z.boolean(),
  })
  // A restored record must not refer to another sighting's photo or to any other file.
  .refine(({ id, photoUri }) => photoUri === getPhotoFileName(id), {
    path: ['photoUri'],
    error: 'photoUri must be the id followed by .jpg',
  });

export type Sighting = z.infer<typeof sightingSchema>;

export const SIGHTING_COLLECTION: CollectionDefinition<Sighting> = {
  keyPrefix: 'sighting:',
  schema: sightingSchema,
};
