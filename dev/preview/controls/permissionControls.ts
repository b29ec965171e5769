import {
  PERMISSION_KINDS,
  type PermissionStatus,
} from '../../../src/services/Permissions';
import type { SimulatedPhone } from '../SimulatedPhone';
import { bindProperty, createSelect, type Control } from './controlElements';

const PROMPT_RESULTS: PermissionStatus[] = ['granted', 'approximate', 'denied'];
const STATUSES: PermissionStatus[] = [
  'notAsked',
  ...PROMPT_RESULTS,
  'unavailable',
];

export function createPermissionControls(phone: SimulatedPhone): Control[] {
  const { permissions } = phone.services;
  return [
    ...PERMISSION_KINDS.map((kind) =>
      createSelect(kind, STATUSES, {
        get: () => permissions.statuses[kind],
        set: (status) =>
          phone.changeSystemSetting(() => {
            permissions.statuses[kind] = status;
          }),
      }),
    ),
    createSelect(
      'Prompt answer',
      PROMPT_RESULTS,
      bindProperty(permissions, 'promptResult'),
    ),
  ];
}
