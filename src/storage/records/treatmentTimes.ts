import { z } from 'zod';
import {
  TREATMENT_KINDS,
  type TreatmentTime,
} from '../../domain/firstAid/treatmentTime';
import type { RecordDefinition } from '../RecordRepository';
import { timestampSchema } from './fields';

export const TREATMENT_TIMES_RECORD: RecordDefinition<TreatmentTime[]> = {
  key: 'treatmentTimes',
  schema: z.array(
    z.object({ kind: z.enum(TREATMENT_KINDS), recordedAt: timestampSchema }),
  ),
};
