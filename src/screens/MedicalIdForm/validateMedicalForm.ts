import dayjs from 'dayjs';
import type {
  EmergencyContact,
  MedicalDetails,
} from '../../domain/medicalId/medicalId';
import { medicalDetailsSchema } from '../../storage/records/medicalId';

/** Messages by field path, such as `allergies` or `contacts.0.phone`. */
export type FieldErrors = Record<string, string | undefined>;

export function removeBlankContacts(
  contacts: readonly EmergencyContact[],
): EmergencyContact[] {
  return contacts.filter(({ name, phone }) => `${name}${phone}`.trim() !== '');
}

export function isFormBlank({ contacts, ...texts }: MedicalDetails): boolean {
  return (
    contacts.length === 0 &&
    Object.values(texts).every((text) => text.trim() === '')
  );
}

export function validateMedicalForm(
  details: MedicalDetails,
  nowMs: number,
): FieldErrors {
  const issues = medicalDetailsSchema.safeParse(details).error?.issues ?? [];
  const errors: FieldErrors = Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), message]),
  );
  if (dayjs(details.dateOfBirth).isAfter(nowMs)) {
    errors.dateOfBirth = 'That date is in the future.';
  }
  return errors;
}
