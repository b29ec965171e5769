import { SAMPLE_MEDICAL_ID } from '../../../dev/sampleData/seedMedicalId';
import {
  computeAgeYears,
  EMPTY_MEDICAL_DETAILS,
  MAX_CONTACT_COUNT,
  summarizeMedicalId,
} from './medicalId';

const MAX_ANDROID_NOTIFICATION_LENGTH = 1024;

describe('summarizeMedicalId', () => {
  it('lists every field, allergies first', () => {
    expect(summarizeMedicalId(SAMPLE_MEDICAL_ID)).toEqual({
      title: 'Medical ID: Robin Okafor',
      lines: [
        'Allergies: Penicillin, wasp stings',
        'Conditions: Asthma',
        'Medications: Salbutamol inhaler. Adrenaline pen in the lid of my pack.',
        'Blood type: O+',
        'Call Sam (partner): +1 865 555 0142',
        'Call Ada (sister): +1 423 555 0177',
        'Born: 4 March 1988',
      ],
    });
  });

  it('omits empty fields', () => {
    expect(
      summarizeMedicalId({ ...EMPTY_MEDICAL_DETAILS, bloodType: 'A−' }),
    ).toEqual({
      title: 'Medical ID',
      lines: ['Blood type: A−'],
    });
  });

  it('joins the lines of one field', () => {
    const { lines } = summarizeMedicalId({
      ...EMPTY_MEDICAL_DETAILS,
      allergies: 'Latex,\r\n\r\nNuts',
    });

    expect(lines).toEqual(['Allergies: Latex; Nuts']);
  });

  it('truncates a long value at a word boundary', () => {
    // The limit of 180 characters falls inside "150".
    const medications = `${'x'.repeat(177)} 150 mg`;

    const { lines } = summarizeMedicalId({
      ...EMPTY_MEDICAL_DETAILS,
      medications,
    });

    expect(lines[0]).toMatch(/x …$/);
  });

  it('fits the longest Medical ID in an Android notification', () => {
    const text = 'x'.repeat(500);
    const contacts = Array(MAX_CONTACT_COUNT).fill({
      name: 'n'.repeat(40),
      phone: '1'.repeat(40),
    });

    const { lines } = summarizeMedicalId({
      ...SAMPLE_MEDICAL_ID,
      allergies: text,
      conditions: text,
      medications: text,
      contacts,
    });

    expect(lines.join('\n').length).toBeLessThanOrEqual(
      MAX_ANDROID_NOTIFICATION_LENGTH,
    );
  });
});

describe('computeAgeYears', () => {
  it.each([
    ['2027-03-03T23:59:00-05:00', 38],
    ['2027-03-04T00:00:00-05:00', 39],
  ])('at %s returns %i', (now, expected) => {
    expect(computeAgeYears('1988-03-04', Date.parse(now))).toBe(expected);
  });
});
