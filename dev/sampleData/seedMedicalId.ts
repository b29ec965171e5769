import type { MedicalId } from '../../src/domain/medicalId/medicalId';
import {
  MEDICAL_ID_KEYCHAIN_KEY,
  MEDICAL_ID_MARKER_KEY,
} from '../../src/storage/records/medicalId';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedRecords } from './seedRecords';

export const SAMPLE_MEDICAL_ID: MedicalId = {
  name: 'Robin Okafor',
  dateOfBirth: '1988-03-04',
  bloodType: 'O+',
  allergies: 'Penicillin, wasp stings',
  conditions: 'Asthma',
  medications: 'Salbutamol inhaler. Adrenaline pen in the lid of my pack.',
  contacts: [
    { name: 'Sam (partner)', phone: '+1 865 555 0142' },
    { name: 'Ada (sister)', phone: '+1 423 555 0177' },
  ],
  showOnLock: true,
};

export async function seedMedicalId(
  services: FakeServices,
  overrides: Partial<MedicalId> = {},
): Promise<void> {
  seedRecords(services, { [MEDICAL_ID_MARKER_KEY]: true });
  await services.keychain.writeItem(
    MEDICAL_ID_KEYCHAIN_KEY,
    JSON.stringify({ ...SAMPLE_MEDICAL_ID, ...overrides }),
  );
}
