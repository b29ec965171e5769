import { PERMISSION_KINDS } from '../../src/services/Permissions';
import type { FakeServices } from '../fakes/createFakeServices';
import { seedPopulatedUser } from '../sampleData/seedPopulatedUser';
import { seedProEntitlement, seedSettings } from '../sampleData/seedRecords';
import type { Scenario } from './Scenario';

/** Puts the phone in the scenario's state. Call it before the launch. */
export async function setUpScenario(
  { records = 'populated', isPro = records !== 'none', setUp }: Scenario,
  services: FakeServices,
): Promise<void> {
  if (records === 'none') {
    for (const kind of PERMISSION_KINDS) {
      services.permissions.statuses[kind] = 'notAsked';
    }
  } else {
    seedSettings(services);
  }
  if (isPro) {
    seedProEntitlement(services);
  }
  if (records === 'populated') {
    await seedPopulatedUser(services);
  }
  await setUp?.(services);
}
