import {
  createFakeServices,
  simulateProcessExit,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { flushMicrotasks } from '../../dev/fakes/FakeClock';
import {
  seedProEntitlement,
  seedSettings,
} from '../../dev/sampleData/seedRecords';
import { AppStores } from '../../src/stores/AppStores';

/** The phone of a user who has finished the introduction. */
export function createTestServices({ isPro = true } = {}): FakeServices {
  const services = createFakeServices();
  seedSettings(services);
  if (isPro) {
    seedProEntitlement(services);
  }
  return services;
}

/** Starts the app without its screens. A second call with the same `services` is a kill and relaunch. */
export async function launchStores(services = createTestServices()) {
  simulateProcessExit(services);
  const stores = new AppStores(services);
  await stores.initialize();
  await flushMicrotasks();
  return { services, stores };
}
