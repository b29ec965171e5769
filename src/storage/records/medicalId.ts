import { z } from 'zod';
import {
  MAX_CONTACT_COUNT,
  type MedicalId,
} from '../../domain/medicalId/medicalId';
import { createDialUrl } from '../../domain/medicalId/phoneNumber';
import { nameSchema } from './fields';

export const MEDICAL_ID_KEYCHAIN_KEY = 'app.backbearing.medicalId';

/** The database key that records that this installation wrote the keychain item. */
export const MEDICAL_ID_MARKER_KEY = 'hasSavedMedicalId';

const MAX_MEDICAL_TEXT_LENGTH = 500;
const MAX_FULL_NAME_LENGTH = 80;
const MAX_SHORT_TEXT_LENGTH = 40;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: `Use ${maxLength} characters or fewer.`,
      abort: true,
    });
}

const contactSchema = z.object({
  name: nameSchema,
  phone: createTextSchema(MAX_SHORT_TEXT_LENGTH).refine(
    (phone) => createDialUrl(phone) !== null,
    'Enter one phone number, in digits.',
  ),
});

/** The form shows these messages. */
export const medicalDetailsSchema = z.object({
  name: createTextSchema(MAX_FULL_NAME_LENGTH),
  dateOfBirth: z.iso.date().or(z.literal('')),
  bloodType: createTextSchema(MAX_SHORT_TEXT_LENGTH),
  allergies: createTextSchema(MAX_MEDICAL_TEXT_LENGTH),
  conditions: createTextSchema(MAX_MEDICAL_TEXT_LENGTH),
  medications: createTextSchema(MAX_MEDICAL_TEXT_LENGTH),
  contacts: z.array(contactSchema).max(MAX_CONTACT_COUNT),
});

export const medicalIdSchema: z.ZodType<MedicalId> =
  medicalDetailsSchema.extend({
    showOnLock: z.boolean(),
  });
