import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** Ids are part of storage keys and file names. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const thumbnailPathSchema = z.string().regex(/^(M\d+ \d+(L\d+ \d+)*)?$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** The rule for every name that the user types. Forms show its messages. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );
