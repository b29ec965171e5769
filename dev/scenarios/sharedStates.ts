import type {
  PermissionKind,
  PermissionStatus,
} from '../../src/services/Permissions';
import { MS_PER_MINUTE } from '../../src/utils/timeConstants';
import type { FakeServices } from '../fakes/createFakeServices';
import type { ScenarioContext } from './Scenario';

export function createPermissionSetUp(
  statuses: Partial<Record<PermissionKind, PermissionStatus>>,
) {
  return ({ permissions }: FakeServices): void => {
    Object.assign(permissions.statuses, statuses);
  };
}

export function setLowBattery({ device }: FakeServices): void {
  device.battery = { level: 0.12, isCharging: false };
}

/** Leaves the app with a fix that is 12 minutes old. Use it with `fix: null`. */
export async function expireFix({ services }: ScenarioContext): Promise<void> {
  services.location.emitFix();
  await services.clock.skipBy(12 * MS_PER_MINUTE);
}
