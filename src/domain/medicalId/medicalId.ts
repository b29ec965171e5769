import dayjs from 'dayjs';

export const BLOOD_TYPES = ['A+', 'A−', 'B+', 'B−', 'AB+', 'AB−', 'O+', 'O−'];
export const MAX_CONTACT_COUNT = 4;

/** Android truncates notification text at 1,024 characters, which would drop the contacts. */
const MAX_SUMMARY_VALUE_LENGTH = 180;

export interface EmergencyContact {
  name: string;
  phone: string;
}

/** What the form edits. An empty string means that the user gave no value. */
export interface MedicalDetails {
  name: string;
  /** `YYYY-MM-DD`. */
  dateOfBirth: string;
  bloodType: string;
  allergies: string;
  conditions: string;
  medications: string;
  contacts: EmergencyContact[];
}

export interface MedicalId extends MedicalDetails {
  showOnLock: boolean;
}

export interface MedicalSummary {
  title: string;
  lines: string[];
}

export const EMPTY_MEDICAL_DETAILS: MedicalDetails = {
  name: '',
  dateOfBirth: '',
  bloodType: '',
  allergies: '',
  conditions: '',
  medications: '',
  contacts: [],
};

export function formatDateOfBirth(dateOfBirth: string): string {
  return dayjs(dateOfBirth).format('D MMMM YYYY');
}

export function computeAgeYears(dateOfBirth: string, nowMs: number): number {
  return dayjs(nowMs).diff(dateOfBirth, 'year');
}

/** The lock screen's text, most urgent first, because a widget shows only the first lines. */
export function summarizeMedicalId(details: MedicalDetails): MedicalSummary {
  const { name, dateOfBirth, contacts } = details;
  const fields = [
    { label: 'Allergies', value: details.allergies },
    { label: 'Conditions', value: details.conditions },
    { label: 'Medications', value: details.medications },
    { label: 'Blood type', value: details.bloodType },
    ...contacts.map((contact) => ({
      label: `Call ${contact.name}`,
      value: contact.phone,
    })),
    { label: 'Born', value: dateOfBirth && formatDateOfBirth(dateOfBirth) },
  ];
  return {
    title: name === '' ? 'Medical ID' : `Medical ID: ${name}`,
    lines: fields
      .filter(({ value }) => value !== '')
      .map(({ label, value }) => `${label}: ${formatSummaryValue(value)}`),
  };
}

function formatSummaryValue(value: string): string {
  const line = value.replace(/[\s,;]*\n\s*/g, '; ');
  const characters = [...line];
  if (characters.length <= MAX_SUMMARY_VALUE_LENGTH) {
    return line;
  }
  // A partial word could be misread: "150 mg" as "15".
  const prefix = characters.slice(0, MAX_SUMMARY_VALUE_LENGTH).join('');
  return `${prefix.replace(/\s+\S*$/, '')} …`;
}
