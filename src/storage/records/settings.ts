import { z } from 'zod';
import { COORDINATE_FORMATS } from '../../domain/coordinates/CoordinateFormat';
import type { RecordDefinition } from '../RecordRepository';

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  coordOrder: z
    .array(z.enum(COORDINATE_FORMATS))
    .length(COORDINATE_FORMATS.length)
    .refine(
      (formats) => new Set(formats).size === formats.length,
      'coordOrder must not repeat a format',
    ),
  strobeOn: z.boolean(),
  soundOn: z.boolean(),
  theme: z.enum(['system', 'light', 'dark', 'night']),
  batterySaverOn: z.boolean(),
  hasSeenIntroduction: z.boolean(),
  /** Mirrors the knot pictures. */
  isLeftHanded: z.boolean().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
};
