import { z } from 'zod';
import type { PressureSample } from '../../domain/barometer/PressureSample';
import { toIsoString } from '../../utils/timeFormat';
import type { RecordDefinition } from '../RecordRepository';
import { latitudeSchema, longitudeSchema, timestampSchema } from './fields';

const storedSampleSchema = z.object({
  t: timestampSchema,
  hPa: z.number().positive(),
  altM: z.number().nullable(),
});

const pressureHistorySchema = z.object({
  samples: z.array(storedSampleSchema),
  /** Where the newest known `altM` was measured. */
  altitudeReference: z
    .object({ lat: latitudeSchema, lon: longitudeSchema, altM: z.number() })
    .nullable(),
  /** The time of the newest sample that met the storm rule. */
  lastStormAt: timestampSchema.nullable(),
});

const baroCalibrationSchema = z.object({
  offsetHpa: z.number(),
  refElevationM: z.number(),
  setAt: timestampSchema,
  source: z.enum(['knownElevation', 'gps']),
});

type StoredSample = z.infer<typeof storedSampleSchema>;
export type PressureHistory = z.infer<typeof pressureHistorySchema>;
export type BaroCalibration = z.infer<typeof baroCalibrationSchema>;

export const PRESSURE_HISTORY_RECORD: RecordDefinition<PressureHistory> = {
  key: 'pressureHistory',
  schema: pressureHistorySchema,
};

export const BARO_CALIBRATION_RECORD: RecordDefinition<BaroCalibration> = {
  key: 'baroCalibration',
  schema: baroCalibrationSchema,
};

export function encodeSample(sample: PressureSample): StoredSample {
  return { t: toIsoString(sample.timeMs), hPa: sample.hPa, altM: sample.altM };
}

export function decodeSample({ t, hPa, altM }: StoredSample): PressureSample {
  return { timeMs: Date.parse(t), hPa, altM };
}
