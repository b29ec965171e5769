import { EMPTY_MEDICAL_DETAILS } from '../../src/domain/medicalId/medicalId';
import { seedMedicalId } from '../sampleData/seedMedicalId';
import type { Scenario, ScenarioOptions } from './Scenario';

const EMPTY: ScenarioOptions = { route: 'MedicalId', records: 'empty' };
const SAVED: ScenarioOptions = {
  ...EMPTY,
  setUp: (services) => seedMedicalId(services),
};
const FORM: ScenarioOptions = { ...SAVED, route: 'MedicalIdForm' };

export const MEDICAL_ID_SCENARIOS: Scenario[] = [
  { name: 'medicalId/saved', ...SAVED },
  { name: 'medicalId/lockScreen', ...SAVED, steps: [{ scrollToEnd: true }] },
  {
    name: 'medicalId/ios',
    ...EMPTY,
    setUp: (services) => {
      services.device.platform = 'ios';
      return seedMedicalId(services);
    },
    steps: [{ scrollToEnd: true }],
  },
  {
    name: 'medicalId/notificationsDenied',
    ...EMPTY,
    setUp: (services) => {
      services.permissions.statuses.notifications = 'denied';
      return seedMedicalId(services, {
        ...EMPTY_MEDICAL_DETAILS,
        allergies: 'Peanuts',
      });
    },
  },
  {
    name: 'medicalId/longText',
    ...EMPTY,
    setUp: (services) =>
      seedMedicalId(services, {
        name: 'María de los Ángeles Featherstonehaugh-Wojciechowski',
        medications: 'Hydrochlorothiazide 25 mg each morning\n'
          .repeat(8)
          .trim(),
      }),
  },
  { name: 'medicalId/empty', ...EMPTY },
  {
    name: 'medicalId/readFailed',
    ...EMPTY,
    setUp: (services) => {
      services.keychain.readError = new Error('Simulated failure');
      return seedMedicalId(services);
    },
  },
  {
    name: 'medicalId/delete',
    ...SAVED,
    steps: [{ press: 'Delete Medical ID' }],
  },
  { name: 'medicalId/help', ...SAVED, steps: [{ press: 'About Medical ID' }] },
  { name: 'medicalIdForm/new', ...EMPTY, route: 'MedicalIdForm' },
  { name: 'medicalIdForm/filled', ...FORM },
  {
    name: 'medicalIdForm/invalidPhone',
    ...FORM,
    isKeyboardOpen: true,
    steps: [
      { fill: 'Phone number of contact 2', text: '555 0177 or 555 0178' },
      { press: 'Save' },
      { scrollToEnd: true },
    ],
  },
  {
    name: 'medicalIdForm/discard',
    ...FORM,
    steps: [{ fill: 'Allergies', text: 'Latex' }, { press: 'Go back' }],
  },
];
